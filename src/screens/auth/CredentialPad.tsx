import { useState, type ReactElement } from 'react';

import { PinPad } from '../../components/PinPad';
import { useAnnouncement } from '../../components/useAnnouncement';
import { hasErrorCode } from '../../domain/AppError';
import type { Credential } from '../../domain/staff';
import { formatCount } from '../../domain/text';
import { SECOND_MS } from '../../domain/timestamp';
import { useServices } from '../../state/ServicesProvider';
import { useAction } from '../../state/useAction';
import { useTicker } from '../../state/useTicker';

interface CredentialPadProps {
  title: string;
  hint?: string;
  credential: Credential;
  /** Called on the last digit. A rejection is shown, and clears the pad. */
  onSubmit: (secret: string) => Promise<void>;
}

/** Takes a PIN or the recovery code, and counts down while it is locked out. */
export function CredentialPad({
  title,
  hint,
  credential,
  onSubmit,
}: CredentialPadProps): ReactElement {
  const { session, context } = useServices();
  const [digits, setDigits] = useState('');
  const submit = useAction(async (secret: string) => {
    try {
      await onSubmit(secret);
    } catch (error) {
      context.haptics.playFeedback('error');
      setDigits('');
      throw error;
    }
  });
  useTicker();
  const remainingSeconds = Math.ceil(session.getLockoutRemainingMs(credential) / SECOND_MS);
  const isLockedOut = remainingSeconds > 0;
  useAnnouncement(isLockedOut ? 'Too many wrong tries. The keypad is locked for a minute.' : null);

  function updateDigits(nextDigits: string): void {
    setDigits(nextDigits);
    submit.clearError();
    if (nextDigits.length === credential.pinLength) submit.run(nextDigits);
  }

  return (
    <PinPad
      title={isLockedOut ? 'Too many wrong tries' : title}
      hint={isLockedOut ? `Try again in ${formatCount(remainingSeconds, 'second')}.` : hint}
      error={hasErrorCode(submit.error, 'locked_out') ? null : submit.errorMessage}
      value={digits}
      onChange={updateDigits}
      minLength={credential.pinLength}
      maxLength={credential.pinLength}
      isDisabled={isLockedOut}
    />
  );
}
