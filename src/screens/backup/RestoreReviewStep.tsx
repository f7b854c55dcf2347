import type { ReactElement } from 'react';

import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { Notice } from '../../components/Notice';
import { formatDateTime } from '../../domain/dateLabels';
import { formatCount } from '../../domain/text';
import type { BackupReview } from '../../services/backup/RestoreService';
import { BackupCountRows } from './BackupCountRows';
import { RestoreFrame } from './RestoreFrame';

interface RestoreReviewStepProps {
  review: BackupReview;
  onContinue: () => void;
}

export function RestoreReviewStep({ review, onContinue }: RestoreReviewStepProps): ReactElement {
  const { business, createdAt, counts, omissions } = review;
  const { unresolvedPaymentCount, openSaleCount, openShiftIds } = review;
  return (
    <RestoreFrame
      step="Review"
      headline={business.name}
      footer={<Button label="Continue" onPress={onContinue} />}
    >
      <Card title={`Backed up ${formatDateTime(createdAt)}`}>
        <BackupCountRows counts={counts} />
      </Card>
      {omissions ? (
        <Notice
          tone="danger"
          title="This backup is incomplete"
          text={`Already damaged when it was made, and left out: ${omissions}.`}
        />
      ) : null}
      {unresolvedPaymentCount > 0 && (
        <Notice
          tone="warning"
          title={`${formatCount(unresolvedPaymentCount, 'card payment')} had no result yet`}
          text="Restoring abandons such payments and voids their sales. The customer may have paid on the old device, so check before you refund."
        />
      )}
      {openSaleCount > 0 && (
        <Notice
          tone="warning"
          title={`${formatCount(openSaleCount, 'sale was', 'sales were')} unfinished`}
          text="Look in “Open sales”. Before you charge, check that the customer didn’t pay on the old device."
        />
      )}
      {openShiftIds.length > 0 && (
        <Notice
          title={`${formatCount(openShiftIds.length, 'shift was', 'shifts were')} still open`}
          text="Sales made after the backup aren’t in it, so the drawer may not match when you close."
        />
      )}
    </RestoreFrame>
  );
}
