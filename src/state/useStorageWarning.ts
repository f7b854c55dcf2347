import { useState } from 'react';

import { describeUnreadableKeys } from '../storage/describeUnreadableKeys';
import { useShop } from './useShop';

export interface StorageWarning {
  title: string;
  text: string;
  dismiss: () => void;
}

/** The most urgent storage problem. A dismissed warning returns when the problem recurs or grows. */
export function useStorageWarning(): StorageWarning | null {
  const hasWriteFailure = useShop((state) => state.hasWriteFailure);
  const unreadableKeys = useShop((state) => state.unreadableKeys);
  const [isWriteFailureDismissed, setIsWriteFailureDismissed] = useState(false);
  const [dismissedKeys, setDismissedKeys] = useState<string[]>([]);
  if (isWriteFailureDismissed && !hasWriteFailure) setIsWriteFailureDismissed(false);

  if (hasWriteFailure && !isWriteFailureDismissed) {
    return {
      title: 'This device isn’t saving',
      text: 'Free up some space. Earlier sales are safe.',
      dismiss: () => setIsWriteFailureDismissed(true),
    };
  }
  if (unreadableKeys.some((key) => !dismissedKeys.includes(key))) {
    return {
      title: 'Some saved data is damaged',
      text: `Can’t read ${describeUnreadableKeys(unreadableKeys)}. Nothing has been deleted. Keep your latest backup.`,
      dismiss: () => setDismissedKeys(unreadableKeys),
    };
  }
  return null;
}
