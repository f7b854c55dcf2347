import ChartColumn from 'lucide-react-native/icons/chart-column';
import Clock from 'lucide-react-native/icons/clock';
import LifeBuoy from 'lucide-react-native/icons/life-buoy';
import Lock from 'lucide-react-native/icons/lock';
import ReceiptText from 'lucide-react-native/icons/receipt-text';
import Settings from 'lucide-react-native/icons/settings';
import ShoppingBag from 'lucide-react-native/icons/shopping-bag';
import Tag from 'lucide-react-native/icons/tag';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Card } from '../../components/Card';
import { HeaderAction } from '../../components/HeaderAction';
import { ListRow } from '../../components/ListRow';
import { MenuTile } from '../../components/MenuTile';
import { Screen } from '../../components/Screen';
import { formatCount } from '../../domain/text';
import type { ScreenProps } from '../../navigation/routes';
import { listOpenSales } from '../../services/sales/openSales';
import { useServices } from '../../state/ServicesProvider';
import { useBusiness, useIsManager, useShop } from '../../state/useShop';
import { createStyles } from '../../theme/createStyles';
import { AttentionBanner } from '../shared/AttentionBanner';
import { useBackButton } from '../shared/useBackButton';
import { ShiftCard } from './ShiftCard';

export function MenuScreen({ navigation }: ScreenProps<'Menu'>): ReactElement {
  const styles = useStyles();
  const { session } = useServices();
  const business = useBusiness();
  const backButton = useBackButton();
  const productCount = useShop(({ products }) => products.length);
  const openSaleCount = useShop((state) => listOpenSales(state).length);
  const restriction = useIsManager()
    ? {}
    : ({ subtitle: 'Managers only', tone: 'neutral' } as const);

  const tiles = [
    {
      route: 'History',
      icon: ReceiptText,
      title: 'Sales history',
      subtitle: 'Receipts and refunds',
    },
    {
      route: 'Reports',
      icon: ChartColumn,
      title: 'Reports',
      subtitle: 'Totals and exports',
      ...restriction,
    },
    {
      route: 'Catalogue',
      icon: Tag,
      title: 'Catalogue',
      subtitle: formatCount(productCount, 'product'),
    },
    { route: 'Shifts', icon: Clock, title: 'Shifts', subtitle: 'X and Z-reports' },
    {
      route: 'Settings',
      icon: Settings,
      title: 'Settings',
      subtitle: 'Staff and terminals',
      ...restriction,
    },
    { route: 'Help', icon: LifeBuoy, title: 'Help', subtitle: 'Guides and privacy' },
  ] as const;

  return (
    <Screen
      title={business.name}
      leading={backButton}
      actions={<HeaderAction icon={Lock} label="Lock" onPress={() => session.lock()} />}
    >
      <ShiftCard />
      <AttentionBanner />
      {openSaleCount > 0 && (
        <Card isDivided>
          <ListRow
            icon={ShoppingBag}
            title="Open sales"
            subtitle={`${formatCount(openSaleCount, 'sale')} to finish`}
            hasChevron
            onPress={() => navigation.navigate('OpenSales')}
          />
        </Card>
      )}
      <View style={styles.tiles}>
        {tiles.map(({ route, ...tile }) => (
          <MenuTile key={route} {...tile} onPress={() => navigation.navigate(route)} />
        ))}
      </View>
    </Screen>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  tiles: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.grid, paddingBottom: spacing.gap },
}));
