import Archive from 'lucide-react-native/icons/archive';
import { useState, type ReactElement } from 'react';

import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { ListRow } from '../../components/ListRow';
import { Notice } from '../../components/Notice';
import { Screen } from '../../components/Screen';
import { DELETE_CONFIRMATION_WORD, deleteConfirmationSchema } from '../../domain/businessForms';
import type { ScreenProps } from '../../navigation/routes';
import { useServices } from '../../state/ServicesProvider';
import { useAction } from '../../state/useAction';
import { DeleteConfirmationField } from '../shared/DeleteConfirmationField';
import { UnresolvedWorkNotice } from '../shared/UnresolvedWorkNotice';
import { useBackButton } from '../shared/useBackButton';
import { useBackupSummary } from './useBackupSummary';

export function DeleteDataScreen({ navigation }: ScreenProps<'DeleteData'>): ReactElement {
  const { settings } = useServices();
  const backupSummary = useBackupSummary();
  const [confirmationText, setConfirmationText] = useState('');
  const isConfirmed = deleteConfirmationSchema.safeParse(confirmationText).success;
  const deleteAll = useAction(() => settings.deleteAllData(confirmationText));

  return (
    <Screen
      title="Delete all local data"
      leading={useBackButton()}
      footer={
        <>
          {deleteAll.errorMessage ? <Notice tone="danger" text={deleteAll.errorMessage} /> : null}
          <Button
            variant="danger"
            label="Delete everything"
            isLoading={deleteAll.isRunning}
            disabledReason={
              isConfirmed ? null : `Read to the end, then type ${DELETE_CONFIRMATION_WORD}.`
            }
            onPress={() => deleteAll.run()}
          />
        </>
      }
    >
      <Notice
        tone="danger"
        title="This can’t be undone"
        text="It erases every sale, shift report, product, staff member and export on this device, and unlinks your terminal account. Square keeps its own record of card payments."
      />
      <UnresolvedWorkNotice consequence="If you delete now, only your Square Dashboard will show whether the money moved." />
      <Card isDivided>
        <ListRow
          icon={Archive}
          title="Back up first"
          subtitle={backupSummary}
          hasChevron
          onPress={() => navigation.navigate('Backup')}
        />
      </Card>
      {/* Last in the content, so that a small screen scrolls through each warning before this field. */}
      <DeleteConfirmationField value={confirmationText} onChangeText={setConfirmationText} />
    </Screen>
  );
}
