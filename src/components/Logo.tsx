import type { ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { Path, Rect } from 'react-native-svg';
import { useTheme } from '../theme/ThemeProvider';
import { logoGeometry } from './logoGeometry';

export function Logo({ size = 72 }: { size?: number }): ReactElement {
  const { colors } = useTheme();
  const { size: side, cornerRadius, strokeWidth, path } = logoGeometry;
  return (
    <View accessible role="img" aria-label="Tillway" style={{ width: size, height: size }}>
      <Svg width={size} height={size} viewBox={`0 0 ${side} ${side}`}>
        <Rect width={side} height={side} rx={cornerRadius} fill={colors.buttonPrimary} />
        <Path
          d={path}
          fill="none"
          stroke={colors.onButton}
          strokeWidth={strokeWidth}
          strokeLinecap="round"
        />
      </Svg>
    </View>
  );
}
