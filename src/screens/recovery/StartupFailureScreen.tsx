import RotateCw from 'lucide-react-native/icons/rotate-cw';
import { useState, type ReactElement } from 'react';

import { Button } from '../../components/Button';
import { ErrorState } from '../../components/ErrorState';
import { Screen } from '../../components/Screen';
import { getErrorMessage, hasErrorCode } from '../../domain/AppError';
import { EraseDeviceDialog } from './EraseDeviceDialog';

interface StartupFailureScreenProps {
  error: unknown;
  onRetry: () => void;
}

export function StartupFailureScreen({ error, onRetry }: StartupFailureScreenProps): ReactElement {
  const [isConfirmingErase, setIsConfirmingErase] = useState(false);
  return (
    <Screen
      footer={
        <>
          <Button label="Try again" icon={RotateCw} onPress={onRetry} />
          {hasErrorCode(error, 'unreadable_data') && (
            <Button
              variant="text"
              label="Erase and restore a backup"
              onPress={() => setIsConfirmingErase(true)}
            />
          )}
        </>
      }
    >
      <ErrorState title="Your shop didn’t open" text={getErrorMessage(error)} />
      {isConfirmingErase && (
        <EraseDeviceDialog onErased={onRetry} onCancel={() => setIsConfirmingErase(false)} />
      )}
    </Screen>
  );
}
