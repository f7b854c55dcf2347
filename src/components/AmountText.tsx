import { useState, type ReactElement } from 'react';
import {
  StyleSheet,
  View,
  useWindowDimensions,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import { useTheme } from '../theme/ThemeProvider';
import { AppText, type TextTone } from './AppText';
import { fitFontSize } from './fitFontSize';

interface AmountTextProps {
  /** Formatted text, such as "€13.51" or "€13.51 paid". */
  children: string;
  variant?: 'amount' | 'display' | 'headline' | 'figure';
  tone?: TextTone;
  align?: 'left' | 'center' | 'right';
  /** The parent decides the width, so inside a row pass `flex: 1`. */
  style?: StyleProp<ViewStyle>;
}

/** A large figure that shrinks to stay on one line. */
export function AmountText({
  children,
  variant = 'amount',
  tone,
  align,
  style,
}: AmountTextProps): ReactElement {
  const { typography, spacing } = useTheme();
  const { width: windowWidth, fontScale } = useWindowDimensions();
  const [measuredWidth, setMeasuredWidth] = useState(0);
  const width = measuredWidth || windowWidth - 2 * spacing.gutter;
  const fontSize = fitFontSize(children, width, typography[variant].fontSize * fontScale);

  return (
    <View
      style={[styles.container, style]}
      onLayout={(event) => setMeasuredWidth(event.nativeEvent.layout.width)}
    >
      <AppText
        variant={variant}
        tone={tone}
        align={align}
        isTabular
        numberOfLines={1}
        allowFontScaling={false}
        style={{ fontSize, lineHeight: Math.ceil(fontSize * 1.2) }}
      >
        {children}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({ container: { alignSelf: 'stretch', justifyContent: 'center' } });
