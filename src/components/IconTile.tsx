import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Tone } from '../theme/theme';
import { useTheme } from '../theme/ThemeProvider';
import type { IconComponent } from './IconComponent';

interface IconTileProps {
  icon: IconComponent;
  tone?: Tone;
  size?: number;
}

export function IconTile({ icon: Icon, tone = 'accent', size = 40 }: IconTileProps): ReactElement {
  const { color, tint } = useTheme().tones[tone];
  return (
    <View
      style={[
        styles.tile,
        { width: size, height: size, borderRadius: size * 0.3, backgroundColor: tint },
      ]}
    >
      <Icon size={size / 2} color={color} />
    </View>
  );
}

const styles = StyleSheet.create({ tile: { alignItems: 'center', justifyContent: 'center' } });
