import { use, type ReactElement } from 'react';
import {
  Pressable,
  StyleSheet,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import { UserActivityContext } from './UserActivityContext';

interface TouchableProps extends Omit<PressableProps, 'style'> {
  style?: StyleProp<ViewStyle>;
}

/** The base of every control: a button role and a pressed state. */
export function Touchable({ style, onPress, ...pressableProps }: TouchableProps): ReactElement {
  const recordActivity = use(UserActivityContext);
  return (
    <Pressable
      role="button"
      {...pressableProps}
      onPress={(event) => {
        recordActivity();
        onPress?.(event);
      }}
      style={({ pressed }) => [style, pressed && styles.pressed]}
    />
  );
}

const styles = StyleSheet.create({ pressed: { opacity: 0.65 } });
