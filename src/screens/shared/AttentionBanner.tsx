import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { Card } from '../../components/Card';
import { ListRow } from '../../components/ListRow';
import { listAttentionItems } from '../../domain/attention';
import { formatRelativeDateTime } from '../../domain/dateLabels';
import { sumAmounts } from '../../domain/refundAmounts';
import { useFormatMoney, useShop, useToday } from '../../state/useShop';
import { ATTENTION_CONTENT, formatAttentionCount } from '../refunds/attentionContent';

/** Names the most urgent kind of attention item, and opens the list of all of them. */
export function AttentionBanner(): ReactElement | null {
  const navigation = useNavigation();
  const formatMoney = useFormatMoney();
  const today = useToday();
  const items = listAttentionItems(useShop((state) => state.activeSales));
  const [firstItem] = items;
  if (!firstItem) return null;

  const { kind, createdAt } = firstItem;
  const { icon, tone } = ATTENTION_CONTENT[kind];
  const itemsOfKind = items.filter((item) => item.kind === kind);
  const otherCount = items.length - itemsOfKind.length;
  const detail =
    otherCount > 0 ? `${otherCount} more to look at` : formatRelativeDateTime(createdAt, today);

  return (
    <Card isDivided tone={tone === 'neutral' ? undefined : tone}>
      <ListRow
        icon={icon}
        iconTone={tone}
        title={formatAttentionCount(kind, itemsOfKind.length)}
        subtitle={`${formatMoney(sumAmounts(itemsOfKind))} · ${detail}`}
        hasChevron
        onPress={() => navigation.navigate('Attention')}
      />
    </Card>
  );
}
