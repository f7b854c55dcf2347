import type { ReactElement, ReactNode } from 'react';

import { AppText } from '../../components/AppText';
import { Screen } from '../../components/Screen';
import { StepProgress } from '../../components/StepProgress';
import { createStyles } from '../../theme/createStyles';
import { useIsShortWindow } from '../../theme/useIsShortWindow';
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
  const styles = useStyles();
  const isShortWindow = useIsShortWindow();
  return (
    <Screen title={title} leading={useBackButton()} footer={footer}>
      <StepProgress steps={STEPS} currentIndex={STEPS.indexOf(step)} />
      {headline ? (
        <AppText
          role="heading"
          variant={isShortWindow ? 'figure' : 'headline'}
          style={!isShortWindow && styles.headline}
        >
          {headline}
        </AppText>
      ) : null}
      {children}
    </Screen>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  headline: { marginTop: spacing.gutter, marginBottom: spacing.xs },
}));
