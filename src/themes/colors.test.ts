import { darkColors, lightColors } from './colors';
import { toneColors } from './tones';

// Relative luminance and contrast ratio as defined by WCAG 2.
function getLuminance(hexColor) {
  const [red, green, blue] = [1, 3, 5].map(index => {
    const channel = parseInt(hexColor.slice(index, index + 2), 16) / 255;
    return channel <= 0.04045
      ? channel / 12.92
      : ((channel + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function getContrastRatio(firstColor, secondColor) {
  const luminances = [getLuminance(firstColor), getLuminance(secondColor)];
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

const textPairs = [
  ...['background', 'surface', 'surfaceMuted', 'bar'].flatMap(background =>
    ['text', 'textSecondary', 'success', 'danger'].map(foreground => ({
      foreground,
      background,
    })),
  ),
  ...Object.values(toneColors),
  { foreground: 'onPrimary', background: 'primary' },
  { foreground: 'onInverseSurface', background: 'inverseSurface' },
  { foreground: 'inverseLink', background: 'inverseSurface' },
];

test.each([
  ['light', lightColors],
  ['dark', darkColors],
])(
  'every text colour of the %s theme has a contrast of 4.5',
  (_scheme, colors) => {
    const failingPairs = textPairs.filter(
      ({ foreground, background }) =>
        getContrastRatio(colors[foreground], colors[background]) < 4.5,
    );

    expect(failingPairs).toEqual([]);
  },
);
