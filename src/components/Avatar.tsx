import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTheme } from '../theme/ThemeProvider';
import { AppText } from './AppText';

interface AvatarProps {
  name: string;
  size?: number;
  isSelected?: boolean;
}

function getInitials(name: string): string {
  const words = name.trim().split(/\s+/).slice(0, 2);
  return words
    .map(([firstCharacter]) => firstCharacter)
    .join('')
    .toUpperCase();
}

export function Avatar({ name, size = 40, isSelected = false }: AvatarProps): ReactElement {
  const { colors, tones } = useTheme();
  const backgroundColor = isSelected ? colors.buttonPrimary : tones.accent.tint;
  return (
    <View
      aria-hidden
      style={[
        styles.avatar,
        { width: size, height: size, borderRadius: size / 2, backgroundColor },
      ]}
    >
      <AppText
        variant="title"
        tone={isSelected ? 'onButton' : 'accent'}
        allowFontScaling={false}
        style={styles.initials}
      >
        {getInitials(name)}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  avatar: { alignItems: 'center', justifyContent: 'center' },
  initials: { fontSize: 14 },
});
