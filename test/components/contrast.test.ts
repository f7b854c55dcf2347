import { darkTheme, lightTheme } from '../../src/theme/theme';

const MIN_CONTRAST_RATIO = 4.5;

function parseColor(hex: string) {
  const [red = 0, green = 0, blue = 0, alpha = 255] = Buffer.from(hex.slice(1), 'hex');
  return { channels: [red, green, blue], opacity: alpha / 255 };
}

/** WCAG relative luminance of `color` composited over the opaque `baseColor`. */
function getLuminance(color: string, baseColor = color) {
  const { channels, opacity } = parseColor(color);
  const baseChannels = parseColor(baseColor).channels;
  const [red = 0, green = 0, blue = 0] = channels
    .map((channel, index) => (channel * opacity + (baseChannels[index] ?? 0) * (1 - opacity)) / 255)
    .map((value) => (value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4));
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function getContrastRatio(textColor: string, backgroundColor: string, baseColor?: string) {
  const luminances = [getLuminance(textColor), getLuminance(backgroundColor, baseColor)];
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

test('the contrast calculation matches the known ratio of #767676 on white', () => {
  expect(getContrastRatio('#767676', '#FFFFFF')).toBeCloseTo(4.54, 2);
});

describe.each([darkTheme, lightTheme])('the $scheme theme', ({ colors, tones, categoryTones }) => {
  describe.each(['background', 'surface', 'surfaceRaised', 'surfaceSelected'] as const)(
    'on %s',
    (surface) => {
      test.each([
        'textPrimary',
        'textSecondary',
        'accent',
        'success',
        'danger',
        'warning',
      ] as const)('%s text meets the minimum contrast', (text) => {
        expect(getContrastRatio(colors[text], colors[surface])).toBeGreaterThanOrEqual(
          MIN_CONTRAST_RATIO,
        );
      });
    },
  );

  describe.each(['background', 'surface'] as const)('over %s', (surface) => {
    test.each([...Object.values(tones), ...categoryTones])(
      '$color text on its tint meets the minimum contrast',
      ({ color, tint }) => {
        expect(getContrastRatio(color, tint, colors[surface])).toBeGreaterThanOrEqual(
          MIN_CONTRAST_RATIO,
        );
      },
    );
  });

  test.each(['buttonPrimary', 'buttonDanger'] as const)(
    'a label on %s meets the minimum contrast',
    (fill) => {
      expect(getContrastRatio(colors.onButton, colors[fill])).toBeGreaterThanOrEqual(
        MIN_CONTRAST_RATIO,
      );
    },
  );
});
