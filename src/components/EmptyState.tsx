import type { ReactElement } from 'react';
import { View } from 'react-native';
import { createStyles } from '../theme/createStyles';
import type { Tone } from '../theme/theme';
import { AppText } from './AppText';
import { Button } from './Button';
import type { IconComponent } from './IconComponent';
import { IconTile } from './IconTile';

interface EmptyStateProps {
  icon: IconComponent;
  title: string;
  text?: string;
  tone?: Tone;
  action?: {
    label: string;
    onPress: () => void;
    icon?: IconComponent;
    variant?: 'primary' | 'secondary';
  };
}

export function EmptyState({ icon, title, text, tone, action }: EmptyStateProps): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.container}>
      <IconTile icon={icon} tone={tone} size={64} />
      <View style={styles.message}>
        <AppText role="heading" variant="header" align="center">
          {title}
        </AppText>
        {text ? (
          <AppText tone="secondary" align="center">
            {text}
          </AppText>
        ) : null}
      </View>
      {action && <Button variant="secondary" isCompact {...action} style={styles.action} />}
    </View>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.gutter,
    paddingHorizontal: spacing.gutter,
    paddingVertical: spacing.xl,
  },
  message: { width: '100%', maxWidth: 320, gap: 6 },
  action: { width: '100%', maxWidth: 260 },
}));
