import { useQuery } from '@tanstack/react-query';
import SmartphoneNfc from 'lucide-react-native/icons/smartphone-nfc';
import Plus from 'lucide-react-native/icons/plus';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import { useState, type ReactElement } from 'react';

import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { EmptyState } from '../../components/EmptyState';
import { HeaderAction } from '../../components/HeaderAction';
import { ListRow } from '../../components/ListRow';
import { Notice } from '../../components/Notice';
import { Screen } from '../../components/Screen';
import { getErrorMessage } from '../../domain/AppError';
import { formatRelativeDateTime } from '../../domain/dateLabels';
import { listPairedTerminals, type Terminal } from '../../domain/terminal';
import type { ScreenProps } from '../../navigation/routes';
import { useServices } from '../../state/ServicesProvider';
import { useBusiness, useShop, useToday } from '../../state/useShop';
import { TERMINAL_BADGES } from '../shared/terminalBadge';
import { useBackButton } from '../shared/useBackButton';
import { useDefaultTerminal } from '../shared/useDefaultTerminal';
import { usePairingRoute } from '../shared/usePairingRoute';
import { TerminalEditor } from './TerminalEditor';

export function TerminalsScreen({ navigation }: ScreenProps<'Terminals'>): ReactElement {
  const services = useServices();
  const { linkedAt } = useBusiness();
  const terminals = listPairedTerminals(useShop((state) => state.terminals));
  const defaultTerminal = useDefaultTerminal();
  const pairingRoute = usePairingRoute();
  const [editedTerminal, setEditedTerminal] = useState<Terminal | null>(null);
  const hasTerminals = terminals.length > 0;
  const canRefresh = hasTerminals && linkedAt !== null;
  const refresh = useQuery({
    queryKey: ['terminalStatuses', linkedAt],
    // The statuses are saved to the shop, and a query may not resolve with undefined.
    queryFn: () => services.terminals.refreshStatuses().then(() => null),
    enabled: canRefresh,
  });

  return (
    <Screen
      title="Terminals"
      leading={useBackButton()}
      actions={
        canRefresh && (
          <HeaderAction
            icon={RotateCw}
            label={refresh.isFetching ? 'Checking…' : 'Check'}
            isDisabled={refresh.isFetching}
            onPress={() => void refresh.refetch()}
          />
        )
      }
      footer={
        <Button
          icon={Plus}
          label={hasTerminals ? 'Pair another terminal' : 'Pair a terminal'}
          onPress={() => navigation.navigate(pairingRoute)}
        />
      }
    >
      {hasTerminals && linkedAt === null && (
        <Notice
          tone="warning"
          title="Your account isn’t linked"
          text="These terminals can’t take cards until you relink it."
          action={{ label: 'Relink', onPress: () => navigation.navigate('LinkAccount') }}
        />
      )}
      {refresh.error && (
        <Notice
          tone="warning"
          title="Showing the last known status"
          text={getErrorMessage(refresh.error)}
        />
      )}
      {hasTerminals ? (
        <>
          <Card isDivided>
            {terminals.map((terminal) => (
              <TerminalRow
                key={terminal.id}
                terminal={terminal}
                isDefault={terminal.id === defaultTerminal?.id}
                onPress={() => setEditedTerminal(terminal)}
              />
            ))}
          </Card>
          <AppText variant="meta" tone="secondary">
            A status can be a few minutes old, so you can still send a payment to a terminal that
            shows as offline.
          </AppText>
        </>
      ) : (
        <EmptyState
          icon={SmartphoneNfc}
          title="No terminal yet"
          text="Pair one to take cards. Cash sales work without it."
        />
      )}
      {editedTerminal && (
        <TerminalEditor
          terminal={editedTerminal}
          isDefault={editedTerminal.id === defaultTerminal?.id}
          onClose={() => setEditedTerminal(null)}
        />
      )}
    </Screen>
  );
}

interface TerminalRowProps {
  terminal: Terminal;
  isDefault: boolean;
  onPress: () => void;
}

function TerminalRow({ terminal, isDefault, onPress }: TerminalRowProps): ReactElement {
  const today = useToday();
  const { name, lastSeenAt } = terminal;
  const lastSeen = lastSeenAt
    ? `Last seen: ${formatRelativeDateTime(lastSeenAt, today)}`
    : 'Not seen yet';
  return (
    <ListRow
      icon={SmartphoneNfc}
      title={name}
      subtitle={isDefault ? `Default on this till\n${lastSeen}` : lastSeen}
      badge={TERMINAL_BADGES[terminal.status]}
      hasChevron
      onPress={onPress}
    />
  );
}
