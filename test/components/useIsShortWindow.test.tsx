import { renderHook } from '@testing-library/react-native';
import { Dimensions } from 'react-native';
import { SafeAreaInsetsContext } from 'react-native-safe-area-context';
import { useIsShortWindow } from '../../src/theme/useIsShortWindow';

function measureWindow({ height = 844, fontScale = 1, top = 0, bottom = 0 }) {
  jest.spyOn(Dimensions, 'get').mockReturnValue({ width: 390, height, scale: 3, fontScale });
  const insets = { top, bottom, left: 0, right: 0 };
  return renderHook(useIsShortWindow, {
    wrapper: ({ children }) => (
      <SafeAreaInsetsContext value={insets}>{children}</SafeAreaInsetsContext>
    ),
  }).result.current;
}

test('an ordinary phone is not short', () => {
  expect(measureWindow({ top: 47, bottom: 34 })).toBe(false);
});

test('the system bars do not count towards the height', () => {
  expect(measureWindow({ height: 740, top: 24, bottom: 48 })).toBe(true);
});

test('large text makes an ordinary phone short', () => {
  expect(measureWindow({ fontScale: 1.3, top: 47, bottom: 34 })).toBe(true);
});
