import { useEffect, useState } from 'react';

import type { Timestamp } from '../../domain/timestamp';
import { useServices } from '../../state/ServicesProvider';

interface CashCountDraft {
  countedMinor: number | null;
  setCountedMinor: (countedMinor: number | null) => void;
  /** True while `countedMinor` is the value that was typed before the app locked. */
  isRestored: boolean;
}

/** The counted cash of a shift. It survives a lock, but not leaving the form. */
export function useCashCountDraft(shiftId: string, openedAt: Timestamp): CashCountDraft {
  const { context, shifts } = useServices();
  // Shift ids are reused after local data is deleted.
  const draftKey = `${shiftId}/${openedAt}`;
  const [restoredMinor] = useState(() => shifts.cashCountDrafts.get(draftKey) ?? null);
  const [countedMinor, setCountedMinor] = useState(restoredMinor);

  useEffect(() => {
    shifts.cashCountDrafts.set(draftKey, countedMinor);
    return () => {
      const isLocked = context.store.getState().session === null;
      if (!isLocked) shifts.cashCountDrafts.delete(draftKey);
    };
  }, [context, shifts, draftKey, countedMinor]);

  return {
    countedMinor,
    setCountedMinor,
    isRestored: restoredMinor !== null && countedMinor === restoredMinor,
  };
}
