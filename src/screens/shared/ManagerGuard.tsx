import Lock from 'lucide-react-native/icons/lock';
import type { ReactElement } from 'react';

import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { Screen } from '../../components/Screen';
import { useServices } from '../../state/ServicesProvider';
import { useIsManager } from '../../state/useShop';
import { useBackButton } from './useBackButton';

export function ManagerGuard({ children }: { children: ReactElement }): ReactElement {
  const { session } = useServices();
  const backButton = useBackButton();
  if (useIsManager()) return children;

  return (
    <Screen
      leading={backButton}
      footer={<Button label="Switch user" onPress={() => session.lock()} />}
    >
      <EmptyState
        icon={Lock}
        title="Managers only"
        text="Ask a manager to sign in. Your sale and shift stay as they are."
      />
    </Screen>
  );
}
