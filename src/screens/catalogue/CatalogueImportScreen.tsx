import FileUp from 'lucide-react-native/icons/file-up';
import type { ReactElement } from 'react';

import { Button } from '../../components/Button';
import { Notice } from '../../components/Notice';
import { Screen } from '../../components/Screen';
import type { ScreenProps } from '../../navigation/routes';
import { ProgressCard } from '../shared/ProgressCard';
import { useBackButton } from '../shared/useBackButton';
import { ImportIntroduction } from './ImportIntroduction';
import { ImportResultStep } from './ImportResultStep';
import { ImportReviewStep } from './ImportReviewStep';
import { useCatalogueImport, type CatalogueImport } from './useCatalogueImport';

export function CatalogueImportScreen({
  navigation,
}: ScreenProps<'CatalogueImport'>): ReactElement {
  const backButton = useBackButton();
  const flow = useCatalogueImport();
  const { review, result, chooseFile } = flow;
  const status = <ImportStatus flow={flow} />;

  if (result) return <ImportResultStep result={result} onDone={() => navigation.goBack()} />;
  // The key gives each chosen file its own review state.
  if (review)
    return <ImportReviewStep key={review.file.id} review={review} flow={flow} status={status} />;
  return (
    <Screen
      title="Import products"
      leading={backButton}
      footer={
        <>
          {status}
          <Button
            label="Choose CSV file"
            icon={FileUp}
            isLoading={chooseFile.isRunning}
            onPress={() => chooseFile.run()}
          />
        </>
      }
    >
      <ImportIntroduction />
    </Screen>
  );
}

function ImportStatus({ flow }: { flow: CatalogueImport }): ReactElement | null {
  const { progress, chooseFile, assignColumns, commit } = flow;
  if (progress !== null) return <ProgressCard title="Reading the file…" fraction={progress} />;
  if (commit.errorMessage)
    return <Notice tone="danger" title="Nothing was imported" text={commit.errorMessage} />;
  const errorMessage = chooseFile.errorMessage ?? assignColumns.errorMessage;
  return errorMessage ? <Notice tone="danger" text={errorMessage} /> : null;
}
