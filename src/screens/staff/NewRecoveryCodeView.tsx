import type { ReactElement, ReactNode } from 'react';

import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { Screen } from '../../components/Screen';
import { RecoveryCodeCard } from '../shared/RecoveryCodeCard';
import { useUnsavedChangesGuard } from '../shared/useUnsavedChangesGuard';

const LEAVE_WARNING = {
  title: 'Leave without the code?',
  message: 'It won’t be shown again, and the old one no longer works.',
  confirmLabel: 'Leave',
  cancelLabel: 'Stay',
};

/** Shows a replacement recovery code, then returns to the previous route. */
export function NewRecoveryCodeView({
  code,
  children,
}: {
  code: string;
  children?: ReactNode;
}): ReactElement {
  const guard = useUnsavedChangesGuard(true, LEAVE_WARNING);
  return (
    <Screen footer={<Button label="I’ve written it down" onPress={guard.leaveScreen} />}>
      {children}
      <AppText role="heading" aria-level={1} variant="headline">
        Your new recovery code
      </AppText>
      <AppText variant="lead" tone="secondary">
        The old code no longer works.
      </AppText>
      <RecoveryCodeCard code={code} />
      {guard.dialog}
    </Screen>
  );
}
