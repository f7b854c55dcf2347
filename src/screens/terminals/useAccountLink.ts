import { useState } from 'react';

import type { LinkOutcome } from '../../services/account/AccountService';
import { useAction } from '../../state/useAction';

type AccountChoice = 'same' | 'different';

export interface AccountLinkFlow {
  /** Null before the first attempt and after `restart`. */
  outcome: LinkOutcome | null;
  /** Runs one `AccountService` call, and shows its outcome. */
  runStep: (step: () => Promise<LinkOutcome>) => void;
  /** Which account to accept, if one was linked before. */
  accountChoice: AccountChoice;
  restart: (accountChoice: AccountChoice) => void;
  isRunning: boolean;
  errorMessage: string | null;
}

export function useAccountLink(onLinked: () => Promise<void>): AccountLinkFlow {
  const [outcome, setOutcome] = useState<LinkOutcome | null>(null);
  const [accountChoice, setAccountChoice] = useState<AccountChoice>('same');
  const action = useAction(async (step: () => Promise<LinkOutcome>) => {
    const nextOutcome = await step();
    setOutcome(nextOutcome);
    if (nextOutcome.kind === 'linked') await onLinked();
  });

  return {
    outcome,
    runStep: action.run,
    accountChoice,
    restart(choice) {
      setAccountChoice(choice);
      action.clearError();
      setOutcome(null);
    },
    isRunning: action.isRunning,
    errorMessage: action.errorMessage,
  };
}
