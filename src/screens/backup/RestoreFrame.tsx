import type { ReactElement, ReactNode } from 'react';

import { Screen } from '../../components/Screen';
import { StepProgress } from '../../components/StepProgress';
import { StepHeadline } from '../setup/StepHeadline';
import { useBackButton } from '../shared/useBackButton';

const STEPS = ['File', 'Review', 'Manager', 'Restore'] as const;

interface RestoreFrameProps {
  step: (typeof STEPS)[number];
  title?: string;
  headline?: string;
  footer?: ReactNode;
  children: ReactNode;
}

export function RestoreFrame({
  step,
  title = 'Restore a backup',
  headline,
  footer,
  children,
}: RestoreFrameProps): ReactElement {
  return (
    <Screen title={title} leading={useBackButton()} footer={footer}>
      <StepProgress steps={STEPS} currentIndex={STEPS.indexOf(step)} />
      {headline ? <StepHeadline text={headline} isBelowProgress /> : null}
      {children}
    </Screen>
  );
}
