import { useEffect, type ReactElement } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useReducedMotion,
  useSharedValue,
  withRepeat,
  withSpring,
  withTiming,
} from 'react-native-reanimated';
import { applyOpacity } from '../theme/colors';
import type { Tone } from '../theme/theme';
import { useTheme } from '../theme/ThemeProvider';
import { useIsShortWindow } from '../theme/useIsShortWindow';
import type { IconComponent } from './IconComponent';

interface StatusHaloProps {
  icon: IconComponent;
  tone: Tone;
  /** `pulse` while waiting, `pop` for a result. */
  motion?: 'none' | 'pulse' | 'pop';
  size?: number;
}

const SHORT_WINDOW_SCALE = 0.64;

export function StatusHalo({
  icon: Icon,
  tone,
  motion = 'none',
  size = 176,
}: StatusHaloProps): ReactElement {
  const { color } = useTheme().tones[tone];
  const diameter = useIsShortWindow() ? size * SHORT_WINDOW_SCALE : size;
  const isMotionReduced = useReducedMotion();
  const ringScale = useSharedValue(1);
  const coreScale = useSharedValue(1);
  const ringStyle = useAnimatedStyle(() => ({ transform: [{ scale: ringScale.get() }] }));
  const coreStyle = useAnimatedStyle(() => ({ transform: [{ scale: coreScale.get() }] }));

  useEffect(() => {
    ringScale.set(1);
    if (isMotionReduced) return;
    if (motion === 'pulse')
      ringScale.set(withRepeat(withTiming(0.88, { duration: 900 }), -1, true));
    if (motion === 'pop') {
      coreScale.set(0.5);
      coreScale.set(withSpring(1, { duration: 450, dampingRatio: 0.55 }));
    }
  }, [motion, isMotionReduced, ringScale, coreScale]);

  function getCircleStyle(scale: number, opacity: number): StyleProp<ViewStyle> {
    const side = diameter * scale;
    return [
      styles.circle,
      {
        width: side,
        height: side,
        borderRadius: side / 2,
        backgroundColor: applyOpacity(color, opacity),
      },
    ];
  }

  return (
    <View aria-hidden style={[styles.halo, { width: diameter, height: diameter }]}>
      <Animated.View style={[getCircleStyle(1, 0.04), ringStyle]}>
        <View style={getCircleStyle(0.82, 0.06)} />
      </Animated.View>
      <Animated.View style={[getCircleStyle(0.64, 0.08), coreStyle]}>
        <Icon size={diameter * 0.28} color={color} />
      </Animated.View>
    </View>
  );
}

const styles = StyleSheet.create({
  halo: { alignSelf: 'center', alignItems: 'center', justifyContent: 'center' },
  circle: { position: 'absolute', alignItems: 'center', justifyContent: 'center' },
});
