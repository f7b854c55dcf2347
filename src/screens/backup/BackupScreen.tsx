import Archive from 'lucide-react-native/icons/archive';
import KeyRound from 'lucide-react-native/icons/key-round';
import LockOpen from 'lucide-react-native/icons/lock-open';
import ReceiptText from 'lucide-react-native/icons/receipt-text';
import Share from 'lucide-react-native/icons/share';
import Smartphone from 'lucide-react-native/icons/smartphone';
import { useState, type ReactElement } from 'react';

import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { ListRow } from '../../components/ListRow';
import { Notice } from '../../components/Notice';
import { Screen } from '../../components/Screen';
import type { ScreenProps } from '../../navigation/routes';
import type { BackupResult } from '../../services/backup/BackupService';
import { useServices } from '../../state/ServicesProvider';
import { useBackupSummary } from '../settings/useBackupSummary';
import { useBackButton } from '../shared/useBackButton';
import { useLongTask } from '../shared/useLongTask';
import { BackupCountRows } from './BackupCountRows';
import { TaskFooter } from './TaskFooter';

export function BackupScreen({ navigation }: ScreenProps<'Backup'>): ReactElement {
  const { backup } = useServices();
  const backupSummary = useBackupSummary();
  const [result, setResult] = useState<BackupResult | null>(null);
  const share = useLongTask(async (options) => {
    setResult(null);
    setResult(await backup.shareBackup(options));
  });

  return (
    <Screen
      title="Backup"
      leading={useBackButton()}
      footer={
        <TaskFooter
          task={share}
          progressTitle="Making the backup…"
          errorTitle="The backup didn’t finish"
        >
          {result ? (
            <>
              <Button label="Done" onPress={() => navigation.goBack()} />
              <Button variant="text" label="Back up again" onPress={() => share.run()} />
            </>
          ) : (
            <Button
              label="Back up now"
              icon={Share}
              isLoading={share.isRunning}
              onPress={() => share.run()}
            />
          )}
        </TaskFooter>
      }
    >
      {result ? (
        <BackupOutcome result={result} />
      ) : (
        <Card isDivided>
          <ListRow
            icon={Archive}
            title={backupSummary}
            subtitle="This device has the only copy of your accounts. Back up every week."
          />
        </Card>
      )}
      <Notice
        tone="warning"
        icon={LockOpen}
        title="The file isn’t encrypted"
        text="Anyone who has it can read your shop’s accounts. Keep it somewhere safe, off this device."
      />
      {!result && <BackupContents />}
    </Screen>
  );
}

function BackupOutcome({ result }: { result: BackupResult }): ReactElement {
  return (
    <>
      {result.omissions ? (
        <Notice
          tone="danger"
          title="This backup is incomplete"
          text={`Damaged and left out: ${result.omissions}. Everything else is in the file. Keep your earlier backups too.`}
        />
      ) : (
        <Notice
          tone="success"
          title="Backup made"
          text={`Check that ${result.fileName} arrived where you sent it.`}
        />
      )}
      <Card title="In the file">
        <BackupCountRows counts={result.counts} />
      </Card>
    </>
  );
}

function BackupContents(): ReactElement {
  return (
    <Card isDivided>
      <ListRow
        icon={ReceiptText}
        title="Your whole shop in one file"
        subtitle="Sales, refunds, Z-reports, products, staff and settings"
      />
      <ListRow
        icon={KeyRound}
        title="No PINs or sign-ins"
        subtitle="PINs, the recovery code and your Square sign-in are left out"
      />
      <ListRow
        icon={Smartphone}
        title="Restore on any device"
        subtitle="Install Tillway and tap “Restore from a backup”"
      />
    </Card>
  );
}
