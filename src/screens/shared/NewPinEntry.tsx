import { useState, type ReactElement } from 'react';

import { PinPad } from '../../components/PinPad';
import { MAX_PIN_LENGTH, MIN_PIN_LENGTH } from '../../domain/pinPolicy';

interface NewPinEntryProps {
  /** Called once both entries match. The pad then returns to its first step. */
  onComplete: (pin: string) => void;
  error?: string | null;
}

/** Asks for a new PIN, then for the same PIN again. */
export function NewPinEntry({ onComplete, error }: NewPinEntryProps): ReactElement {
  const [chosenPin, setChosenPin] = useState<string | null>(null);
  const [digits, setDigits] = useState('');
  const [hasMismatch, setHasMismatch] = useState(false);

  function choosePin(): void {
    setChosenPin(digits);
    setDigits('');
  }

  function updateConfirmation(confirmation: string): void {
    if (confirmation.length !== chosenPin?.length) return setDigits(confirmation);
    setChosenPin(null);
    setDigits('');
    setHasMismatch(confirmation !== chosenPin);
    if (confirmation === chosenPin) onComplete(chosenPin);
  }

  if (chosenPin !== null) {
    return (
      <PinPad
        title="Confirm the PIN"
        hint="Enter the same digits again."
        value={digits}
        onChange={updateConfirmation}
        minLength={chosenPin.length}
        maxLength={chosenPin.length}
      />
    );
  }

  const message = hasMismatch ? 'Those PINs didn’t match. Start again.' : error;
  return (
    <PinPad
      title="Choose a PIN"
      hint={`Enter ${MIN_PIN_LENGTH} to ${MAX_PIN_LENGTH} digits, then tap the tick.`}
      error={digits === '' ? message : null}
      value={digits}
      onChange={setDigits}
      onSubmit={choosePin}
      minLength={MIN_PIN_LENGTH}
      maxLength={MAX_PIN_LENGTH}
    />
  );
}
