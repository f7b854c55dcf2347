import type { ReactElement } from 'react';
import { Keyboard } from 'react-native';
import { z } from 'zod';

import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { Notice } from '../../components/Notice';
import { SummaryRow } from '../../components/SummaryRow';
import { TextField } from '../../components/TextField';
import { createReceiptNoSchema } from '../../domain/restoreNumbers';
import type { BackupReview } from '../../services/backup/RestoreService';
import { useServices } from '../../state/ServicesProvider';
import { useForm } from '../../state/useForm';
import { useLongTask } from '../shared/useLongTask';
import { RestoreFrame } from './RestoreFrame';
import { TaskFooter } from './TaskFooter';

interface RestoreCommitStepProps {
  review: BackupReview;
  managerId: string;
  pin: string;
}

/** A successful restore locks the app, which replaces this screen with PIN Login. */
export function RestoreCommitStep({
  review,
  managerId,
  pin,
}: RestoreCommitStepProps): ReactElement {
  const { restore } = useServices();
  const { business, suggestedReceiptNo, nextZReportNo } = review;
  const form = useForm(z.object({ nextReceiptNo: createReceiptNoSchema(business.nextReceiptNo) }), {
    nextReceiptNo: String(suggestedReceiptNo),
  });
  const commit = useLongTask(async (options) => {
    if (!form.validate()) return;
    Keyboard.dismiss();
    await restore.restoreBackup(review, { ...form.values, managerId, pin }, options);
  });

  return (
    <RestoreFrame
      step="Restore"
      headline="Where should receipts start?"
      footer={
        <TaskFooter
          task={commit}
          progressTitle="Restoring your shop…"
          errorTitle="Nothing was restored"
        >
          <Button label="Restore shop" isLoading={commit.isRunning} onPress={() => commit.run()} />
        </TaskFooter>
      }
    >
      <TextField
        label="Next receipt number"
        value={form.values.nextReceiptNo}
        error={form.errors.nextReceiptNo}
        onChangeText={(text) => form.setValue('nextReceiptNo', text)}
        inputMode="numeric"
        readOnly={commit.isRunning}
      />
      <AppText tone="secondary">
        This skips ahead, because the old device may have issued receipts after the backup. It must
        be higher than the last one you gave out.
      </AppText>
      <Card>
        <SummaryRow label="Next receipt in the backup" value={String(business.nextReceiptNo)} />
        <SummaryRow label="Z-reports continue from" value={String(nextZReportNo)} />
      </Card>
      <Notice
        title="Stop selling on the old device"
        text="The two devices don’t share sales or receipt numbers. After the restore, sign in here with your new PIN."
      />
    </RestoreFrame>
  );
}
