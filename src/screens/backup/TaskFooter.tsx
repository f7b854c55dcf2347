import type { ReactElement, ReactNode } from 'react';

import { Button } from '../../components/Button';
import { Notice } from '../../components/Notice';
import { ProgressCard } from '../shared/ProgressCard';
import type { LongTask } from '../shared/useLongTask';

interface TaskFooterProps {
  task: LongTask<[]>;
  progressTitle: string;
  errorTitle: string;
  /** The button that starts the task. The progress replaces it. */
  children: ReactNode;
}

export function TaskFooter({
  task,
  progressTitle,
  errorTitle,
  children,
}: TaskFooterProps): ReactElement {
  if (task.progress !== null) {
    return (
      <>
        <ProgressCard title={progressTitle} fraction={task.progress} />
        <Button label="Cancel" variant="secondary" onPress={task.cancel} />
      </>
    );
  }
  return (
    <>
      {task.errorMessage ? (
        <Notice tone="danger" title={errorTitle} text={task.errorMessage} />
      ) : null}
      {children}
    </>
  );
}
