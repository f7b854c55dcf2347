import type { ReactElement } from 'react';

import { AppText } from '../../components/AppText';
import { createStyles } from '../../theme/createStyles';
import { useIsShortWindow } from '../../theme/useIsShortWindow';

interface StepHeadlineProps {
  text: string;
  isBelowProgress: boolean;
}

export function StepHeadline({ text, isBelowProgress }: StepHeadlineProps): ReactElement {
  const styles = useStyles();
  const isShortWindow = useIsShortWindow();
  return (
    <AppText
      role="heading"
      variant={isShortWindow ? 'figure' : 'headline'}
      style={isBelowProgress && !isShortWindow && styles.spaced}
    >
      {text}
    </AppText>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  spaced: { marginTop: spacing.gutter, marginBottom: spacing.xs },
}));
