import { THEMES } from './themes.js';
import { RADIUS, SPACE } from './tokens.js';

const TONES = ['primary', 'warning', 'error', 'info', 'accent', 'neutral'];
const TEXT_PAIRS = [
  ['color', 'background'],
  ['secondaryText', 'background'],
  ['secondaryText', 'card'],
  ['placeholderText', 'card'],
  ['onPrimary', 'primary'],
  ['onPrimary', 'error'],
  ...TONES.flatMap((tone) => [
    [tone, `${tone}Tint`],
    [tone, 'card'],
  ]),
];

function getRelativeLuminance(hexColor) {
  const [red, green, blue] = hexColor.match(/\w\w/g).map((hexByte) => {
    const channel = parseInt(hexByte, 16) / 255;
    return channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function getContrastRatio(...hexColors) {
  const luminances = hexColors.map(getRelativeLuminance);
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

test.each(['light', 'dark'])('text in the %s theme has a contrast ratio of at least 4.5', (themeName) => {
  const theme = THEMES[themeName];

  const failingPairs = TEXT_PAIRS.filter(
    ([text, background]) => getContrastRatio(theme[text], theme[background]) < 4.5,
  );

  expect(failingPairs).toEqual([]);
});

test('no size token has the name of a colour, which Tamagui would resolve first', () => {
  expect(Object.keys({ ...RADIUS, ...SPACE }).filter((name) => name in THEMES.light)).toEqual([]);
});
