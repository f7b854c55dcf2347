import { useEffect, useState } from 'react';
import { Keyboard } from 'react-native';

/** With a scanner or a hardware keyboard, iOS reports its shortcut bar as a short keyboard. */
const KEYBOARD_MIN_HEIGHT = 120;

export function useIsKeyboardVisible(): boolean {
  const [isVisible, setIsVisible] = useState(false);
  useEffect(() => {
    const subscriptions = [
      Keyboard.addListener('keyboardDidShow', ({ endCoordinates }) =>
        setIsVisible(endCoordinates.height >= KEYBOARD_MIN_HEIGHT),
      ),
      Keyboard.addListener('keyboardDidHide', () => setIsVisible(false)),
    ];
    return () => subscriptions.forEach((subscription) => subscription.remove());
  }, []);
  return isVisible;
}
