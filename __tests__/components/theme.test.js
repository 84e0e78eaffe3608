import {MD3LightTheme} from 'react-native-paper';
import {DISCIPLINE_ICONS} from '../../styles/disciplineIcons';
import {DAY_PALETTES, NIGHT_PALETTES} from '../../styles/landscapePalettes';
import {darkTheme, lightTheme} from '../../styles/theme';

const MINIMUM_CONTRAST = 4.5;
const TEXT_TOKENS = [
  'onSurface',
  'onSurfaceVariant',
  'primary',
  'accent',
  'error',
  ...Object.keys(DISCIPLINE_ICONS),
];
const TOKEN_PAIRS = [
  ...['background', 'surface', 'surfaceVariant'].flatMap((background) =>
    TEXT_TOKENS.map((text) => [text, background]),
  ),
  ['onPrimary', 'primary'],
  ['onPrimaryContainer', 'primaryContainer'],
  ['accent', 'accentContainer'],
  ['onError', 'error'],
  ['onErrorContainer', 'errorContainer'],
  ['onHero', 'heroSurface'],
  ['onHeroVariant', 'heroSurface'],
  ['heroAccent', 'heroSurface'],
  ['heroSurface', 'heroButton'],
  ['inverseOnSurface', 'inverseSurface'],
  ['inversePrimary', 'inverseSurface'],
];

function computeLuminance(hexColor) {
  const [red, green, blue] = hexColor.match(/\w\w/g).map((hexChannel) => {
    const channel = parseInt(hexChannel, 16) / 255;
    return channel <= 0.04045
      ? channel / 12.92
      : ((channel + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function computeContrast(textColor, backgroundColor) {
  const luminances = [textColor, backgroundColor].map(computeLuminance);
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

describe.each([
  ['lightTheme', lightTheme],
  ['darkTheme', darkTheme],
])('%s', (_, {colors}) => {
  test('every text token has a contrast of 4.5 on its backgrounds', () => {
    const failingPairs = TOKEN_PAIRS.filter(
      ([text, background]) =>
        computeContrast(colors[text], colors[background]) < MINIMUM_CONTRAST,
    );

    expect(failingPairs).toEqual([]);
  });

  test('defines every Paper color role', () => {
    expect(Object.keys(colors)).toEqual(
      expect.arrayContaining(Object.keys(MD3LightTheme.colors)),
    );
  });
});

test('cover text has a contrast of 4.5 on every landscape palette', () => {
  const failingPalettes = [...DAY_PALETTES, ...NIGHT_PALETTES].filter(
    ({foreground}) =>
      computeContrast(lightTheme.colors.onHeroVariant, foreground) <
      MINIMUM_CONTRAST,
  );

  expect(failingPalettes).toEqual([]);
});
