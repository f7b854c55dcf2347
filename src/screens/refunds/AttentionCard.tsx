import type { ReactElement } from 'react';
import { View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { ListRow } from '../../components/ListRow';
import { requiresManager, type AttentionItem } from '../../domain/attention';
import { formatRelativeDateTime } from '../../domain/dateLabels';
import { useFormatMoney, useIsManager, useToday } from '../../state/useShop';
import { createStyles } from '../../theme/createStyles';
import { AttentionActions } from './AttentionActions';
import { ATTENTION_CONTENT, explainAttentionItem } from './attentionContent';
import { formatDestination } from './refundLabels';

interface AttentionCardProps {
  item: AttentionItem;
  onOpenSale?: () => void;
}

export function AttentionCard({ item, onOpenSale }: AttentionCardProps): ReactElement {
  const styles = useStyles();
  const formatMoney = useFormatMoney();
  const isManager = useIsManager();
  const { icon, tone, title } = ATTENTION_CONTENT[item.kind];
  const { sale, payment } = item;
  const isOwedFromBackup = item.kind === 'money_owed' && payment.isRestored;
  const details = [
    sale.receiptNo && `#${sale.receiptNo}`,
    formatRelativeDateTime(item.createdAt, useToday()),
  ];
  const destinationLine = payment.status === 'approved' ? `\n${formatDestination(payment)}` : '';

  return (
    <Card tone={tone === 'neutral' ? undefined : tone} style={styles.card}>
      <ListRow
        icon={icon}
        iconTone={tone}
        title={isOwedFromBackup ? 'Check before refunding' : title}
        subtitle={details.filter(Boolean).join(' · ') + destinationLine}
        value={formatMoney(item.amountMinor)}
        hasChevron={onOpenSale !== undefined}
        onPress={onOpenSale}
      />
      <View style={styles.body}>
        <AppText tone="secondary">{explainAttentionItem(item)}</AppText>
        {isManager && <AttentionActions item={item} />}
        {!isManager && requiresManager(item) && (
          <AppText variant="label">Ask a manager to deal with this.</AppText>
        )}
      </View>
    </Card>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  card: { gap: 0, paddingTop: 2 },
  body: { gap: spacing.grid },
}));
