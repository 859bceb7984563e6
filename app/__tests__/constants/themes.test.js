import { THEMES, TONE_ROLES } from '../../constants/themes';

function luminance(hex) {
  const [red, green, blue] = hex.match(/\w\w/g).map((pair) => {
    const share = parseInt(pair, 16) / 255;
    return share <= 0.04045 ? share / 12.92 : ((share + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function contrast(first, second) {
  const [darker, lighter] = [luminance(first), luminance(second)].sort((a, b) => a - b);
  return (lighter + 0.05) / (darker + 0.05);
}

const GROUNDS = ['background', 'surface', 'surfaceVariant', 'primaryContainer', 'warningContainer'];
const TEXT_PAIRS = [
  ...Object.values(TONE_ROLES).flatMap((ink) => GROUNDS.map((ground) => [ink, ground])),
  ['onPrimary', 'primary'],
  ['onOnAir', 'onAir'],
  ['onOffAir', 'offAir'],
  ['onHeader', 'headerTop'],
  ['onHeader', 'headerBottom'],
  ['background', 'warning'],
];

describe.each(Object.entries(THEMES))('the %s theme', (name, { colors }) => {
  test('gives all text a contrast of 4.5', () => {
    expect(TEXT_PAIRS.filter(([ink, ground]) => contrast(colors[ink], colors[ground]) < 4.5)).toEqual([]);
  });

  test('gives the edges of controls a contrast of 3', () => {
    expect(contrast(colors.outline, colors.surface)).toBeGreaterThanOrEqual(3);
    expect(contrast(colors.outline, colors.background)).toBeGreaterThanOrEqual(3);
  });

  test("keeps red from Paper's errors, since it means on air", () => {
    expect(colors.error).toBe(colors.warning);
  });
});
