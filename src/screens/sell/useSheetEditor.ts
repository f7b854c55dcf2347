import { useState } from 'react';

import type { CartEditor } from './useCartEditor';

export interface SheetEditor {
  /** Applies `edit` and closes the sheet. A refusal keeps the sheet open with what was typed. */
  submitEdit: (edit: () => Promise<unknown>) => void;
  refusalMessage: string | null;
}

export function useSheetEditor(editor: CartEditor, onClose: () => void): SheetEditor {
  const [isRefused, setIsRefused] = useState(false);
  return {
    submitEdit: (edit) => (editor.applyEdit(edit) ? onClose() : setIsRefused(true)),
    refusalMessage: isRefused ? editor.errorMessage : null,
  };
}
