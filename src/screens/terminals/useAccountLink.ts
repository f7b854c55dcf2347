import { useState } from 'react';

import type { LinkOutcome } from '../../services/account/AccountService';
import { useAction } from '../../state/useAction';

export interface AccountLinkFlow {
  /** Null before the first attempt and after `restart`. */
  outcome: LinkOutcome | null;
  /** Runs one `AccountService` call, and shows its outcome. */
  runStep: (step: () => Promise<LinkOutcome>) => void;
  restart: () => void;
  isRunning: boolean;
  errorMessage: string | null;
}

export function useAccountLink(onLinked: () => Promise<void>): AccountLinkFlow {
  const [outcome, setOutcome] = useState<LinkOutcome | null>(null);
  const action = useAction(async (step: () => Promise<LinkOutcome>) => {
    const nextOutcome = await step();
    setOutcome(nextOutcome);
    if (nextOutcome.kind === 'linked') await onLinked();
  });

  return {
    outcome,
    runStep: action.run,
    restart() {
      action.clearError();
      setOutcome(null);
    },
    isRunning: action.isRunning,
    errorMessage: action.errorMessage,
  };
}
