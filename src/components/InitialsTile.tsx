import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { getCategoryTone } from '../theme/theme';
import { useTheme } from '../theme/ThemeProvider';
import { AppText } from './AppText';

interface InitialsTileProps {
  name: string;
  /** Selects the colour; null for a product without a category. */
  categoryIndex: number | null;
  size?: number;
}

export function InitialsTile({ name, categoryIndex, size = 32 }: InitialsTileProps): ReactElement {
  const { color, tint } = getCategoryTone(useTheme(), categoryIndex);
  return (
    <View
      aria-hidden
      style={[
        styles.tile,
        { width: size, height: size, borderRadius: size * 0.28, backgroundColor: tint },
      ]}
    >
      <AppText
        variant={size < 40 ? 'label' : 'bodyStrong'}
        allowFontScaling={false}
        style={{ color }}
      >
        {[...name.trim()].slice(0, 2).join('')}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({ tile: { alignItems: 'center', justifyContent: 'center' } });
