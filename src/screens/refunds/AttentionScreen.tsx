import CircleCheck from 'lucide-react-native/icons/circle-check';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ReactElement } from 'react';

import { EmptyState } from '../../components/EmptyState';
import { Notice } from '../../components/Notice';
import { Screen } from '../../components/Screen';
import { listAttentionItems } from '../../domain/attention';
import type { ScreenProps } from '../../navigation/routes';
import { useBusiness, useIsManager, useShop } from '../../state/useShop';
import { useBackButton } from '../shared/useBackButton';
import { AttentionCard } from './AttentionCard';

export function AttentionScreen({ navigation }: ScreenProps<'Attention'>): ReactElement {
  const items = listAttentionItems(useShop((state) => state.activeSales));
  const isOnline = useShop((state) => state.isOnline);
  const isLinked = useBusiness().linkedAt !== null;
  const isManager = useIsManager();
  const linkAction = { label: 'Link account', onPress: () => navigation.navigate('Account') };

  return (
    <Screen title="Needs attention" leading={useBackButton()}>
      {items.length === 0 && (
        <EmptyState
          icon={CircleCheck}
          tone="success"
          title="All settled"
          text="No payment or refund needs your attention."
        />
      )}
      {items.length > 0 && !isOnline && (
        <Notice
          tone="neutral"
          icon={WifiOff}
          text="You’re offline. Checks resume when you reconnect."
        />
      )}
      {items.length > 0 && !isLinked && (
        <Notice
          tone="warning"
          text="Nothing can be checked or refunded until a manager links the terminal account again."
          action={isManager ? linkAction : undefined}
        />
      )}
      {items.map((item) => (
        <AttentionCard
          key={`${item.kind}/${item.recordId}`}
          item={item}
          onOpenSale={() => navigation.navigate('SaleDetail', { saleId: item.sale.id })}
        />
      ))}
    </Screen>
  );
}
