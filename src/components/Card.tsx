import { Children, Fragment, isValidElement, type ReactElement, type ReactNode } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import { applyOpacity } from '../theme/colors';
import { createStyles } from '../theme/createStyles';
import type { Tone } from '../theme/theme';
import { useTheme } from '../theme/ThemeProvider';
import { Divider } from './Divider';
import { SectionHeader } from './SectionHeader';
import { Touchable } from './Touchable';

interface CardProps {
  children?: ReactNode;
  title?: string;
  trailingText?: string;
  /** Colours the outline. */
  tone?: Tone;
  /** Draws a line between direct children. Use it for one or more ListRows. */
  isDivided?: boolean;
  /** Makes the whole card a button, so it must hold no other control. */
  onPress?: () => void;
  accessibilityLabel?: string;
  style?: StyleProp<ViewStyle>;
}

function insertDividers(children: ReactNode): ReactNode {
  return Children.toArray(children)
    .filter(isValidElement)
    .map((row, index) => (
      <Fragment key={row.key}>
        {index > 0 && <Divider />}
        {row}
      </Fragment>
    ));
}

export function Card({
  children,
  title,
  trailingText,
  tone,
  isDivided = false,
  onPress,
  accessibilityLabel,
  style,
}: CardProps): ReactElement {
  const { tones } = useTheme();
  const styles = useStyles();
  const borderStyle = tone && {
    borderColor: tone === 'accent' ? tones.accent.color : applyOpacity(tones[tone].color, 0.5),
  };
  const cardStyle = [styles.card, isDivided && styles.divided, borderStyle, style];
  const content = (
    <>
      {title ? (
        <SectionHeader
          title={title}
          trailingText={trailingText}
          style={isDivided && styles.dividedHeader}
        />
      ) : null}
      {isDivided ? insertDividers(children) : children}
    </>
  );

  if (!onPress) return <View style={cardStyle}>{content}</View>;
  return (
    <Touchable aria-label={accessibilityLabel} onPress={onPress} style={cardStyle}>
      {content}
    </Touchable>
  );
}

const useStyles = createStyles(({ colors, radii, spacing }) => ({
  card: {
    gap: spacing.sm,
    padding: spacing.card,
    borderRadius: radii.card,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  divided: { gap: 0, paddingVertical: 2 },
  dividedHeader: { paddingTop: spacing.gap },
}));
