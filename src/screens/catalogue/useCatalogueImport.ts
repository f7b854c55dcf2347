import { useState } from 'react';

import type { ColumnAssignment } from '../../documents/catalogueImport/columns';
import type { ImportPlan } from '../../domain/catalogueImport';
import type { CatalogueFile, ImportPreview } from '../../services/catalogue/CatalogueFileService';
import { useServices } from '../../state/ServicesProvider';
import { useAction, type Action } from '../../state/useAction';

export interface ImportReview extends ImportPreview {
  file: CatalogueFile;
  columnAssignment: ColumnAssignment;
}

export interface CatalogueImport {
  /** From 0 to 1 while a file is being read, otherwise null. */
  progress: number | null;
  review: ImportReview | null;
  /** What was stored. Null until the import is committed. */
  result: ImportPlan | null;
  chooseFile: Action<[]>;
  assignColumns: Action<[ImportReview, ColumnAssignment]>;
  commit: Action<[ImportReview]>;
}

export function useCatalogueImport(): CatalogueImport {
  const { catalogueFiles } = useServices();
  const [progress, setProgress] = useState<number | null>(null);
  const [review, setReview] = useState<ImportReview | null>(null);
  const [result, setResult] = useState<ImportPlan | null>(null);

  const commit = useAction(async ({ parsed }: ImportReview) => {
    setResult(await catalogueFiles.commitImport(parsed));
  });

  async function loadReview(
    file: CatalogueFile,
    columnAssignment: ColumnAssignment,
  ): Promise<void> {
    commit.clearError();
    setProgress(0);
    try {
      const options = { columnAssignment, onProgress: setProgress };
      setReview({
        file,
        columnAssignment,
        ...(await catalogueFiles.previewImport(file.text, options)),
      });
    } finally {
      setProgress(null);
    }
  }

  const chooseFile = useAction(async () => {
    const file = await catalogueFiles.pickFile();
    if (file) await loadReview(file, {});
  });
  const assignColumns = useAction(({ file }: ImportReview, columnAssignment: ColumnAssignment) =>
    loadReview(file, columnAssignment),
  );

  return { progress, review, result, chooseFile, assignColumns, commit };
}
