import { useState, type ReactElement, type ReactNode } from 'react';

import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { HeaderAction } from '../../components/HeaderAction';
import { Screen } from '../../components/Screen';
import { formatCount } from '../../domain/text';
import { useBackButton } from '../shared/useBackButton';
import { ImportColumns } from './ImportColumns';
import { ImportReviewList } from './ImportReviewList';
import type { CatalogueImport, ImportReview } from './useCatalogueImport';

interface ImportReviewStepProps {
  review: ImportReview;
  flow: CatalogueImport;
  /** The progress or failure of the running action. */
  status: ReactNode;
}

export function ImportReviewStep({ review, flow, status }: ImportReviewStepProps): ReactElement {
  const backButton = useBackButton();
  const { parsed, plan, columnAssignment } = review;
  const hasRequiredColumns = parsed.columns.name.length > 0 && parsed.columns.price.length > 0;
  const [isEditingColumns, setIsEditingColumns] = useState(!hasRequiredColumns);
  const changeCount = plan.added.length + plan.updated.length;
  const isBusy = flow.progress !== null || flow.commit.isRunning;
  const changeFileAction = (
    <HeaderAction label="Change file" isDisabled={isBusy} onPress={() => flow.chooseFile.run()} />
  );

  if (isEditingColumns) {
    const closeColumns = (): void => setIsEditingColumns(false);
    return (
      <Screen
        title="Columns"
        leading={hasRequiredColumns ? { kind: 'back', onPress: closeColumns } : backButton}
        actions={changeFileAction}
        footer={
          <>
            {status}
            <Button
              label="Review import"
              isDisabled={isBusy}
              disabledReason={hasRequiredColumns ? null : 'Choose columns for Name and Price'}
              onPress={closeColumns}
            />
          </>
        }
      >
        <AppText tone="secondary">
          Say which column of {review.file.name} holds each detail. A product that you already have
          keeps the details that aren’t imported.
        </AppText>
        <ImportColumns
          parsed={parsed}
          onAssign={(field, index) =>
            flow.assignColumns.run(review, { ...columnAssignment, [field]: index })
          }
        />
      </Screen>
    );
  }

  return (
    <Screen
      title="Review"
      leading={backButton}
      actions={changeFileAction}
      isScrollable={false}
      hasFooterBorder
      footer={
        <>
          {status}
          <Button
            label={changeCount > 0 ? `Import ${formatCount(changeCount, 'product')}` : 'Import'}
            isLoading={flow.commit.isRunning}
            isDisabled={flow.progress !== null}
            disabledReason={changeCount > 0 ? null : 'Nothing to add or update'}
            onPress={() => flow.commit.run(review)}
          />
        </>
      }
    >
      <ImportReviewList review={review} onEditColumns={() => setIsEditingColumns(true)} />
    </Screen>
  );
}
