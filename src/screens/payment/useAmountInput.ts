import { useState } from 'react';

export interface AmountInput {
  valueMinor: number;
  /** True for the default and for a shortcut. The next digit then begins a new amount. */
  isPreset: boolean;
  setTypedAmount: (valueMinor: number) => void;
  setPresetAmount: (valueMinor: number) => void;
}

/** The value follows `defaultMinor` until the user chooses an amount. */
export function useAmountInput(defaultMinor: number): AmountInput {
  const [input, setInput] = useState<{ valueMinor: number; isPreset: boolean } | null>(null);
  return {
    ...(input ?? { valueMinor: defaultMinor, isPreset: true }),
    setTypedAmount: (valueMinor) => setInput({ valueMinor, isPreset: false }),
    setPresetAmount: (valueMinor) => setInput({ valueMinor, isPreset: true }),
  };
}
