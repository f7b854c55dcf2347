import type { ReactElement } from 'react';
import { View } from 'react-native';

import { listAttentionItems, requiresManager } from '../../domain/attention';
import { isManagerSignedIn } from '../../services/access';
import { useShop } from '../../state/useShop';
import { createStyles } from '../../theme/createStyles';
import { AttentionBanner } from '../shared/AttentionBanner';

/** Shows a manager the attention banner while money is owed or a refund failure is unacknowledged. */
export function ManagerAlert(): ReactElement | null {
  const styles = useStyles();
  const isVisible = useShop(
    (state) =>
      isManagerSignedIn(state) && listAttentionItems(state.activeSales).some(requiresManager),
  );
  if (!isVisible) return null;
  return (
    <View style={styles.alert}>
      <AttentionBanner />
    </View>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  alert: { paddingHorizontal: spacing.gutter, paddingBottom: spacing.sm },
}));
