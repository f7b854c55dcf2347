import { useState } from 'react';

import { hasErrorCode } from '../../domain/AppError';
import { useServices } from '../../state/ServicesProvider';
import { useAction } from '../../state/useAction';
import { useModalState } from './useModalState';
import { useShiftGuard } from './useShiftGuard';

export interface Checkout {
  chargeCard: () => void;
  /** Makes `terminalId` the default terminal, then charges. */
  chargeOnTerminal: (terminalId: string) => void;
  completeFreeSale: () => void;
  isRunning: boolean;
  errorMessage: string | null;
  /** Set while the user is asked to choose another terminal. */
  terminalInUseMessage: string | null;
  closeTerminalChoice: () => void;
}

/** Starts a payment on the sale with `saleId`. `useCartRouting` then opens the next screen. */
export function useCheckout(saleId: string | undefined): Checkout {
  const { tender, terminals } = useServices();
  const runInShift = useShiftGuard();
  const [terminalInUseMessage, setTerminalInUseMessage] = useModalState<string>();
  const [attemptedSaleId, setAttemptedSaleId] = useState<string>();

  const action = useAction(async (takePayment: () => Promise<unknown>) => {
    setAttemptedSaleId(saleId);
    try {
      await takePayment();
    } catch (error) {
      if (!hasErrorCode(error, 'terminal_in_use')) throw error;
      setTerminalInUseMessage(error.message);
    }
  });

  function startPayment(takePayment: () => Promise<unknown>): void {
    runInShift(() => action.run(takePayment));
  }

  return {
    chargeCard: () => startPayment(() => tender.chargeCard()),
    chargeOnTerminal: (terminalId) =>
      startPayment(async () => {
        await terminals.setDefaultTerminal(terminalId);
        await tender.chargeCard();
      }),
    completeFreeSale: () =>
      startPayment(() => tender.takeCash({ expectedDueMinor: 0, tenderedMinor: 0 })),
    isRunning: action.isRunning,
    errorMessage: attemptedSaleId === saleId ? action.errorMessage : null,
    terminalInUseMessage,
    closeTerminalChoice: () => setTerminalInUseMessage(null),
  };
}
