import { useNavigation } from '@react-navigation/native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Info from 'lucide-react-native/icons/info';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Touchable } from '../../components/Touchable';
import type { AppErrorCode } from '../../domain/AppError';
import type { ChargeRefusal } from '../../domain/chargeAvailability';
import { useIsManager } from '../../state/useShop';
import { createStyles } from '../../theme/createStyles';
import { useTheme } from '../../theme/ThemeProvider';
import { usePairingRoute } from '../shared/usePairingRoute';

const SETUP_REFUSAL_CODES: readonly AppErrorCode[] = ['no_terminal', 'account_unlinked'];

/** Says why Charge is disabled. For a manager it also opens the screen that fixes the cause. */
export function ChargeRefusalRow({ refusal }: { refusal: ChargeRefusal }): ReactElement {
  const styles = useStyles();
  const { tones } = useTheme();
  const navigation = useNavigation();
  const pairingRoute = usePairingRoute();
  const hasRemedy = useIsManager() && SETUP_REFUSAL_CODES.includes(refusal.code);
  const Icon = refusal.code === 'offline' ? WifiOff : Info;

  const message = (
    <>
      <Icon size={18} color={tones.warning.color} />
      <AppText variant="action" tone="warning" style={styles.message}>
        {refusal.message}
      </AppText>
    </>
  );
  if (!hasRemedy) {
    return (
      <View accessible role="status" style={styles.row}>
        {message}
      </View>
    );
  }
  return (
    <Touchable onPress={() => navigation.navigate(pairingRoute)} style={[styles.row, styles.link]}>
      {message}
      <ChevronRight size={18} color={tones.warning.color} />
    </Touchable>
  );
}

const useStyles = createStyles(({ radii, sizes, spacing, tones }) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.gap,
    paddingVertical: spacing.sm,
    borderRadius: radii.control,
    backgroundColor: tones.warning.tint,
  },
  link: { minHeight: sizes.touchTarget },
  message: { flex: 1 },
}));
