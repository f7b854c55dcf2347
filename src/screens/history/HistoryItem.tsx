import { useNavigation } from '@react-navigation/native';
import Ban from 'lucide-react-native/icons/ban';
import Banknote from 'lucide-react-native/icons/banknote';
import Gift from 'lucide-react-native/icons/gift';
import Split from 'lucide-react-native/icons/split';
import type { ReactElement } from 'react';

import { CardRow } from '../../components/CardRow';
import type { IconComponent } from '../../components/IconComponent';
import { ListRow } from '../../components/ListRow';
import { SectionHeader } from '../../components/SectionHeader';
import { formatCardLabel } from '../../domain/card';
import { formatRelativeDateTime, formatRelativeDay } from '../../domain/dateLabels';
import type { HistoryRow } from '../../domain/historyRow';
import type { Sale } from '../../domain/sale';
import { formatCount } from '../../domain/text';
import { getTimeOfDay } from '../../domain/timestamp';
import { useFormatMoney, useToday } from '../../state/useShop';
import { createStyles } from '../../theme/createStyles';
import type { Tone } from '../../theme/theme';
import { formatLineNames } from '../sell/cartLabels';
import { getOpenSaleStatus } from '../shared/openSaleStatus';
import { ENTRY_MODE_ICONS } from '../shared/entryModeIcons';
import { useStaffFirstName } from '../shared/useStaffFirstName';
import type { HistoryListItem } from './historyListItems';
import { getRowBadge } from './saleStatusBadges';

export function HistoryItem({ item }: { item: HistoryListItem }): ReactElement {
  const styles = useStyles();
  const formatMoney = useFormatMoney();
  const today = useToday();

  if (item.kind === 'openHeader') {
    const saleCount = formatCount(item.saleCount, 'sale');
    return <SectionHeader title="Open" trailingText={saleCount} style={styles.header} />;
  }
  if (item.kind === 'dayHeader') {
    const { day, sales } = item;
    return (
      <SectionHeader
        title={formatRelativeDay(day, today)}
        trailingText={
          sales && `${formatCount(sales.count, 'sale')} · ${formatMoney(sales.amountMinor)}`
        }
        style={styles.header}
      />
    );
  }
  return (
    <CardRow isFirst={item.isFirst} isLast={item.isLast}>
      {item.kind === 'openSale' ? (
        <OpenSaleRow sale={item.sale} />
      ) : (
        <ClosedSaleRow row={item.row} />
      )}
    </CardRow>
  );
}

function OpenSaleRow({ sale }: { sale: Sale }): ReactElement {
  const navigation = useNavigation();
  const formatMoney = useFormatMoney();
  const today = useToday();
  const staffName = useStaffFirstName(sale.staffId);
  const { label, tone, icon } = getOpenSaleStatus(sale);
  return (
    <ListRow
      icon={icon}
      iconTone={tone}
      title={formatLineNames(sale)}
      subtitle={`${formatRelativeDateTime(sale.createdAt, today)} · ${staffName}`}
      value={formatMoney(sale.totalMinor)}
      badge={{ label, tone }}
      onPress={() => navigation.navigate('SaleDetail', { saleId: sale.id })}
    />
  );
}

function ClosedSaleRow({ row }: { row: HistoryRow }): ReactElement {
  const navigation = useNavigation();
  const formatMoney = useFormatMoney();
  const staffName = useStaffFirstName(row.staffId);
  const { saleId, receiptNo, status } = row;
  const details = [receiptNo && `#${receiptNo}`, getTimeOfDay(row.at), staffName];
  return (
    <ListRow
      {...describeTender(row)}
      {...(status === 'voided' && { icon: Ban, iconTone: 'neutral' })}
      subtitle={details.filter(Boolean).join(' · ')}
      value={formatMoney(row.totalMinor)}
      valueTone={status === 'voided' ? 'secondary' : 'primary'}
      badge={getRowBadge(status)}
      onPress={() => navigation.navigate('SaleDetail', { saleId })}
    />
  );
}

function describeTender({ cards, hasCash }: HistoryRow): {
  title: string;
  icon: IconComponent;
  iconTone?: Tone;
} {
  const [card] = cards;
  if (!card) {
    return hasCash
      ? { title: 'Cash', icon: Banknote, iconTone: 'success' }
      : { title: 'No charge', icon: Gift, iconTone: 'neutral' };
  }
  const cardLabel = cards.length === 1 ? formatCardLabel(card) : formatCount(cards.length, 'card');
  const isSplit = hasCash || cards.length > 1;
  return {
    title: hasCash ? `${cardLabel} + cash` : cardLabel,
    icon: isSplit ? Split : ENTRY_MODE_ICONS[card.entryMode ?? 'other'],
  };
}

const useStyles = createStyles(({ spacing }) => ({
  header: { paddingTop: spacing.gutter, paddingBottom: spacing.grid },
}));
