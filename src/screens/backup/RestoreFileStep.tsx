import FileSearch from 'lucide-react-native/icons/file-search';
import FileUp from 'lucide-react-native/icons/file-up';
import KeyRound from 'lucide-react-native/icons/key-round';
import Link from 'lucide-react-native/icons/link';
import type { ReactElement } from 'react';

import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { ListRow } from '../../components/ListRow';
import type { BackupReview } from '../../services/backup/RestoreService';
import { useServices } from '../../state/ServicesProvider';
import { useLongTask } from '../shared/useLongTask';
import { RestoreFrame } from './RestoreFrame';
import { TaskFooter } from './TaskFooter';

export function RestoreFileStep({
  onReview,
}: {
  onReview: (review: BackupReview) => void;
}): ReactElement {
  const { restore } = useServices();
  const check = useLongTask(async (options) => {
    const file = await restore.pickFile();
    if (file) onReview(await restore.reviewBackup(file, options));
  });

  return (
    <RestoreFrame
      step="File"
      headline="Bring your shop to this device"
      footer={
        <TaskFooter
          task={check}
          progressTitle="Checking the file…"
          errorTitle="That file can’t be restored"
        >
          <Button
            label="Choose backup file"
            icon={FileUp}
            isLoading={check.isRunning}
            onPress={() => check.run()}
          />
        </TaskFooter>
      }
    >
      <AppText variant="lead" tone="secondary">
        Choose your newest backup. Its name starts with “tillway-backup”.
      </AppText>
      <Card isDivided>
        <ListRow
          icon={FileSearch}
          title="See what’s in it first"
          subtitle="Nothing changes until you confirm"
        />
        <ListRow icon={KeyRound} title="Choose a new PIN" subtitle="A backup holds no PINs" />
        <ListRow
          icon={Link}
          title="Link your account again"
          subtitle="Your terminals stay paired"
        />
      </Card>
    </RestoreFrame>
  );
}
