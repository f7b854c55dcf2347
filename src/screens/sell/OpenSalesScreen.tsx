import { FlashList } from '@shopify/flash-list';
import CirclePause from 'lucide-react-native/icons/circle-pause';
import type { ReactElement } from 'react';
import { useShallow } from 'zustand/shallow';

import { AppText } from '../../components/AppText';
import { CardRow } from '../../components/CardRow';
import { EmptyState } from '../../components/EmptyState';
import { ListRow } from '../../components/ListRow';
import { Notice } from '../../components/Notice';
import { Screen } from '../../components/Screen';
import { formatRelativeDateTime } from '../../domain/dateLabels';
import { getDueMinor, getPaidMinor, type Sale } from '../../domain/sale';
import { getStaffName } from '../../domain/staff';
import { getFirstName } from '../../domain/text';
import type { ScreenProps } from '../../navigation/routes';
import { listOpenSales } from '../../services/sales/openSales';
import { useServices } from '../../state/ServicesProvider';
import { useAction } from '../../state/useAction';
import { useFormatMoney, useShop, useToday } from '../../state/useShop';
import { createStyles } from '../../theme/createStyles';
import { getOpenSaleStatus } from '../shared/openSaleStatus';
import { useBackButton } from '../shared/useBackButton';
import { formatLineNames } from './cartLabels';
import { useOpenCart } from './useOpenCart';

export function OpenSalesScreen({ navigation }: ScreenProps<'OpenSales'>): ReactElement {
  const styles = useStyles();
  const { cart } = useServices();
  const backButton = useBackButton();
  const openSales = useShop(useShallow(listOpenSales));
  const hasOpenCart = useOpenCart() !== null;
  const resumeSale = useAction(async (saleId: string) => {
    await cart.resumeSale(saleId);
    navigation.popTo('Sell');
  });

  return (
    <Screen title="Open sales" leading={backButton} isScrollable={false}>
      {resumeSale.errorMessage ? <Notice tone="danger" text={resumeSale.errorMessage} /> : null}
      {openSales.length === 0 ? (
        <EmptyState
          icon={CirclePause}
          title="No open sales"
          text="Choose “Save for later” on a sale, and it waits here until the customer is ready."
          action={{ label: 'Back to selling', onPress: () => navigation.popTo('Sell') }}
        />
      ) : (
        <>
          <AppText tone="secondary">
            Tap a sale to bring it back to the till.
            {hasOpenCart && ' The current sale is saved here in its place.'}
          </AppText>
          <FlashList
            data={openSales}
            keyExtractor={(sale) => sale.id}
            contentContainerStyle={styles.list}
            renderItem={({ item: sale, index }) => (
              <CardRow isFirst={index === 0} isLast={index === openSales.length - 1}>
                <OpenSaleRow sale={sale} onPress={() => resumeSale.run(sale.id)} />
              </CardRow>
            )}
          />
        </>
      )}
    </Screen>
  );
}

function OpenSaleRow({ sale, onPress }: { sale: Sale; onPress: () => void }): ReactElement {
  const formatMoney = useFormatMoney();
  const today = useToday();
  const staffName = useShop(({ staff }) => getStaffName(staff, sale.staffId));
  const { label, tone, icon } = getOpenSaleStatus(sale);
  const origin = `${formatRelativeDateTime(sale.createdAt, today)} · ${getFirstName(staffName)}`;
  const remainder = getPaidMinor(sale) > 0 ? `\n${formatMoney(getDueMinor(sale))} remaining` : '';

  return (
    <ListRow
      icon={icon}
      iconTone={tone}
      title={formatLineNames(sale)}
      subtitle={origin + remainder}
      value={formatMoney(sale.totalMinor)}
      badge={{ label, tone }}
      onPress={onPress}
    />
  );
}

const useStyles = createStyles(({ spacing }) => ({ list: { paddingBottom: spacing.gutter } }));
