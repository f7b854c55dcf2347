import type { ReactElement } from 'react';

import { AppText } from '../../components/AppText';
import { Avatar } from '../../components/Avatar';
import { Card } from '../../components/Card';
import { ListRow } from '../../components/ListRow';
import { listBackupManagers } from '../../documents/backup/BackupInspector';
import type { BackupReview } from '../../services/backup/RestoreService';
import { RestoreFrame } from './RestoreFrame';

interface RestoreManagerStepProps {
  review: BackupReview;
  onSelect: (managerId: string) => void;
}

export function RestoreManagerStep({ review, onSelect }: RestoreManagerStepProps): ReactElement {
  return (
    <RestoreFrame step="Manager" headline="Which manager are you?">
      <AppText variant="lead" tone="secondary">
        You’ll choose a new PIN next. Everyone else shows “PIN needed” until you give them one in
        “Staff”.
      </AppText>
      <Card isDivided>
        {listBackupManagers(review).map(({ id, name }) => (
          <ListRow
            key={id}
            leading={<Avatar name={name} />}
            title={name}
            hasChevron
            onPress={() => onSelect(id)}
          />
        ))}
      </Card>
    </RestoreFrame>
  );
}
