import { useEffect, useState } from 'react';
import { Keyboard } from 'react-native';

import { sizes } from '../../theme/tokens';

export function useIsKeyboardVisible(): boolean {
  const [isVisible, setIsVisible] = useState(false);
  useEffect(() => {
    const subscriptions = [
      Keyboard.addListener('keyboardDidShow', ({ endCoordinates }) =>
        setIsVisible(endCoordinates.height >= sizes.softKeyboardMinHeight),
      ),
      Keyboard.addListener('keyboardDidHide', () => setIsVisible(false)),
    ];
    return () => subscriptions.forEach((subscription) => subscription.remove());
  }, []);
  return isVisible;
}
