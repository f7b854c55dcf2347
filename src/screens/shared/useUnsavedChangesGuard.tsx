import { useNavigation, usePreventRemove, type NavigationAction } from '@react-navigation/native';
import { useEffect, useState, type ReactElement } from 'react';

import { ConfirmDialog } from '../../components/ConfirmDialog';

export interface UnsavedChangesGuard {
  /** Render it inside the screen. */
  dialog: ReactElement;
  /** Goes back without asking. Call it after a save or a deletion. */
  leaveScreen: () => void;
}

const DISCARD_WARNING = {
  title: 'Discard changes?',
  message: 'What you entered hasn’t been saved.',
  confirmLabel: 'Discard',
  cancelLabel: 'Keep editing',
};

/** Asks before the back button or gesture discards a form. */
export function useUnsavedChangesGuard(
  hasUnsavedChanges: boolean,
  warning: typeof DISCARD_WARNING = DISCARD_WARNING,
): UnsavedChangesGuard {
  const navigation = useNavigation();
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(null);
  const [isLeaving, setIsLeaving] = useState(false);

  usePreventRemove(hasUnsavedChanges && !isLeaving, ({ data }) => setBlockedAction(data.action));
  useEffect(() => {
    if (isLeaving) navigation.goBack();
  }, [isLeaving, navigation]);

  function discardChanges(): void {
    setBlockedAction(null);
    if (blockedAction) navigation.dispatch(blockedAction);
  }

  return {
    leaveScreen: () => setIsLeaving(true),
    dialog: (
      <ConfirmDialog
        isVisible={blockedAction !== null}
        {...warning}
        isDestructive
        onConfirm={discardChanges}
        onCancel={() => setBlockedAction(null)}
      />
    ),
  };
}
