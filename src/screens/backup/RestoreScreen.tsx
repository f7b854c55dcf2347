import { usePreventRemove } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';

import type { BackupReview } from '../../services/backup/RestoreService';
import { NewPinEntry } from '../shared/NewPinEntry';
import { RestoreCommitStep } from './RestoreCommitStep';
import { RestoreFileStep } from './RestoreFileStep';
import { RestoreFrame } from './RestoreFrame';
import { RestoreManagerStep } from './RestoreManagerStep';
import { RestoreReviewStep } from './RestoreReviewStep';

type RestoreStep =
  | { name: 'review' | 'manager'; review: BackupReview }
  | { name: 'pin'; review: BackupReview; managerId: string }
  | { name: 'commit'; review: BackupReview; managerId: string; pin: string };

/** The steps share one route, because route parameters must not hold a file or a PIN. */
export function RestoreScreen(): ReactElement {
  const [steps, setSteps] = useState<RestoreStep[]>([]);
  const step = steps.at(-1);
  const pushStep = (nextStep: RestoreStep): void => setSteps([...steps, nextStep]);

  usePreventRemove(step !== undefined, () => setSteps(steps.slice(0, -1)));

  if (!step) return <RestoreFileStep onReview={(review) => pushStep({ name: 'review', review })} />;
  const { review } = step;
  switch (step.name) {
    case 'review':
      return (
        <RestoreReviewStep
          review={review}
          onContinue={() => pushStep({ name: 'manager', review })}
        />
      );
    case 'manager':
      return (
        <RestoreManagerStep
          review={review}
          onSelect={(managerId) => pushStep({ name: 'pin', review, managerId })}
        />
      );
    case 'pin':
      return (
        <RestoreFrame step="Manager" title="Your new PIN">
          <NewPinEntry onComplete={(pin) => pushStep({ ...step, name: 'commit', pin })} />
        </RestoreFrame>
      );
    case 'commit':
      return <RestoreCommitStep review={review} managerId={step.managerId} pin={step.pin} />;
  }
}
