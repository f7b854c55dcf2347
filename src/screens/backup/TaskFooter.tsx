import type { ReactElement, ReactNode } from 'react';

import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { Notice } from '../../components/Notice';
import { ProgressBar } from '../../components/ProgressBar';
import type { LongTask } from './useLongTask';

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
        <Card title={progressTitle} trailingText={`${Math.round(task.progress * 100)}%`}>
          <ProgressBar fraction={task.progress} label={progressTitle} />
        </Card>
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
