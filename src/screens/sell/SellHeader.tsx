import { useNavigation } from '@react-navigation/native';
import CirclePause from 'lucide-react-native/icons/circle-pause';
import type { ReactElement } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { useShallow } from 'zustand/shallow';

import { Avatar } from '../../components/Avatar';
import { Notice } from '../../components/Notice';
import { Pill } from '../../components/Pill';
import { ScreenHeader } from '../../components/ScreenHeader';
import { Touchable } from '../../components/Touchable';
import { findBlockingPayment } from '../../domain/sale';
import { formatCount } from '../../domain/text';
import { findSignedInStaff } from '../../services/access';
import { listOpenSales } from '../../services/sales/openSales';
import { useServices } from '../../state/ServicesProvider';
import { useAction } from '../../state/useAction';
import { useIsManager, useShop } from '../../state/useShop';
import { createStyles } from '../../theme/createStyles';
import { TerminalSheet } from '../shared/TerminalSheet';
import { useDefaultTerminal } from '../shared/useDefaultTerminal';
import { usePairingRoute } from '../shared/usePairingRoute';
import { TerminalPill } from './TerminalPill';
import { useModalState } from './useModalState';

/** The combined width of the menu button, the title and the gutters. */
const TITLE_AREA_WIDTH = 120;
const ACTIONS_MAX_WIDTH = 300;
const FULL_LABEL_MIN_WIDTH = 390;

export function SellHeader(): ReactElement {
  const styles = useStyles();
  const navigation = useNavigation();
  const { terminals } = useServices();
  const { width } = useWindowDimensions();
  const terminal = useDefaultTerminal();
  const isManager = useIsManager();
  const pairingRoute = usePairingRoute();
  const [openSheet, setOpenSheet] = useModalState<'terminal'>();
  const chooseTerminal = useAction((terminalId: string) =>
    terminals.setDefaultTerminal(terminalId),
  );

  function handleTerminalPress(): void {
    // With no terminal the sheet has nothing to choose, so a manager goes straight to pairing.
    if (!terminal && isManager) navigation.navigate(pairingRoute);
    else setOpenSheet('terminal');
  }

  return (
    <>
      <ScreenHeader
        title="Sell"
        leading={{ kind: 'menu', onPress: () => navigation.navigate('Menu') }}
        actions={
          <View
            style={[
              styles.actions,
              { maxWidth: Math.min(width - TITLE_AREA_WIDTH, ACTIONS_MAX_WIDTH) },
            ]}
          >
            <OpenSalesPill />
            <TerminalPill terminal={terminal} onPress={handleTerminalPress} />
            <SwitchUserButton />
          </View>
        }
      />
      {chooseTerminal.errorMessage ? (
        <View style={styles.notice}>
          <Notice
            tone="danger"
            text={chooseTerminal.errorMessage}
            action={{ label: 'Dismiss', onPress: chooseTerminal.clearError }}
          />
        </View>
      ) : null}
      <TerminalSheet
        isVisible={openSheet !== null}
        selectedTerminalId={terminal?.id}
        onSelect={chooseTerminal.run}
        onClose={() => setOpenSheet(null)}
      />
    </>
  );
}

function OpenSalesPill(): ReactElement | null {
  const navigation = useNavigation();
  const isNarrow = useWindowDimensions().width < FULL_LABEL_MIN_WIDTH;
  const openSales = useShop(useShallow(listOpenSales));
  if (openSales.length === 0) return null;

  const isChecking = openSales.some((sale) => findBlockingPayment(sale));
  const label = formatCount(openSales.length, 'open sale');
  return (
    <Pill
      label={isNarrow ? String(openSales.length) : `${openSales.length} open`}
      accessibilityLabel={isChecking ? `${label}, a payment is being checked` : label}
      icon={isChecking ? undefined : CirclePause}
      dotTone={isChecking ? 'warning' : undefined}
      onPress={() => navigation.navigate('OpenSales')}
    />
  );
}

function SwitchUserButton(): ReactElement {
  const styles = useStyles();
  const { session } = useServices();
  const name = useShop((state) => findSignedInStaff(state)?.name ?? '');
  return (
    <Touchable
      aria-label={`${name}: lock or switch user`}
      onPress={() => session.lock()}
      style={styles.avatar}
    >
      <Avatar name={name} size={36} />
    </Touchable>
  );
}

const useStyles = createStyles(({ sizes, spacing }) => ({
  actions: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },

  avatar: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    // Aligns the avatar, not its larger touch target, with the gutter.
    marginHorizontal: -6,
  },
  notice: { paddingHorizontal: spacing.gutter, paddingBottom: spacing.sm },
}));
