import {avatarColors, darkColors, lightColors, tones} from '../../src/theme';

const MIN_CONTRAST = 4.5;
const TEXT_TOKENS = [
  'text',
  'secondaryText',
  'accent',
  'success',
  'warning',
  'danger',
];
const GROUND_TOKENS = ['background', 'surface', 'raised'];

/** Relative luminance as WCAG 2 defines it. */
function getLuminance(color) {
  const [red, green, blue] = color.match(/\w\w/g).map(hex => {
    const value = parseInt(hex, 16) / 255;
    return value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function getContrast(...colors) {
  const [darker, lighter] = colors
    .map(getLuminance)
    .sort((first, second) => first - second);
  return (lighter + 0.05) / (darker + 0.05);
}

describe.each([
  ['dark', darkColors],
  ['light', lightColors],
])('%s theme', (_name, colors) => {
  const findWeakPairs = pairs =>
    pairs.filter(
      ({foreground, background}) =>
        getContrast(colors[foreground], colors[background]) < MIN_CONTRAST,
    );

  test('every tone is legible', () => {
    expect(findWeakPairs(Object.values(tones))).toEqual([]);
  });

  test('every text colour is legible on every ground', () => {
    const pairs = TEXT_TOKENS.flatMap(foreground =>
      GROUND_TOKENS.map(background => ({foreground, background})),
    );

    expect(findWeakPairs(pairs)).toEqual([]);
  });
});

test('an initial is legible on every avatar colour', () => {
  expect(
    avatarColors.filter(
      color => getContrast(color, darkColors.onPrimary) < MIN_CONTRAST,
    ),
  ).toEqual([]);
});
