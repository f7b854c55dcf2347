import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { Notice } from '../../components/Notice';
import { formatCount } from '../../domain/text';
import { countUnresolvedWork } from '../../domain/unresolvedWork';
import { useShop } from '../../state/useShop';

/** Renders nothing unless a payment or refund is unresolved. */
export function UnresolvedWorkNotice({
  consequence,
}: {
  consequence: string;
}): ReactElement | null {
  const navigation = useNavigation();
  const unresolvedCount = useShop(({ activeSales }) => countUnresolvedWork(activeSales));
  if (unresolvedCount === 0) return null;
  return (
    <Notice
      tone="warning"
      title={`${formatCount(unresolvedCount, 'card payment or refund is', 'card payments or refunds are')} still being checked`}
      text={consequence}
      action={{ label: 'Review', onPress: () => navigation.navigate('Attention') }}
    />
  );
}
