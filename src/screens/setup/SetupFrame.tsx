import type { ReactElement, ReactNode } from 'react';

import { HeaderAction } from '../../components/HeaderAction';
import { Notice } from '../../components/Notice';
import { Screen } from '../../components/Screen';
import { StepProgress } from '../../components/StepProgress';
import { useServices } from '../../state/ServicesProvider';
import { useAction } from '../../state/useAction';
import { useShop } from '../../state/useShop';
import { useBackButton } from '../shared/useBackButton';
import { StepHeadline } from './StepHeadline';
import { useIsInSetup } from './useIsInSetup';

const STEPS = ['Shop', 'Manager', 'Account', 'Terminal'] as const;

interface SetupFrameProps {
  step: (typeof STEPS)[number];
  title: string;
  headline?: string;
  /** Offers to end Setup without this step. */
  isSkippable?: boolean;
  errorMessage?: string | null;
  footer?: ReactNode;
  children: ReactNode;
}

/** One step of Setup. Once Setup is done, it shows neither the progress nor "Skip for now". */
export function SetupFrame({
  step,
  title,
  headline,
  isSkippable = false,
  errorMessage,
  footer,
  children,
}: SetupFrameProps): ReactElement {
  const { setup } = useServices();
  const isInSetup = useIsInSetup();
  // A restored shop takes only some of the steps.
  const hasProgress = useShop(({ business }) => isInSetup && !business?.restoredAt);
  const skip = useAction(() => setup.finishSetup());
  const error = skip.errorMessage ?? errorMessage;

  return (
    <Screen
      title={title}
      leading={useBackButton()}
      actions={
        isInSetup && isSkippable && <HeaderAction label="Skip for now" onPress={() => skip.run()} />
      }
      footer={
        (error || footer) && (
          <>
            {error ? <Notice tone="danger" text={error} /> : null}
            {footer}
          </>
        )
      }
    >
      {hasProgress && <StepProgress steps={STEPS} currentIndex={STEPS.indexOf(step)} />}
      {headline ? <StepHeadline text={headline} isBelowProgress={hasProgress} /> : null}
      {children}
    </Screen>
  );
}
