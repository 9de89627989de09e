import { PRIMARY_KEYS } from '@/domain/rhythms';
import { PALETTE_IDS } from '@/domain/settings';
import { WIDGET_THEMES } from '@/domain/widgetConfig';

import { mixColors } from './color';
import { getSeriesColors } from './palettes';
import { getAvatarColors, PROFILE_COLORS } from './profileColors';
import { SKY_GRADIENTS } from './skyColors';
import { getWidgetColors } from './widgetThemes';

const SCHEMES = ['light', 'dark'];
const CARD_COLORS = { light: '#ffffff', dark: '#18181b' };

const multiplyVectors = (first, second) =>
  first.reduce((sum, value, index) => sum + value * second[index], 0);

function convertToLinearRgb(color) {
  return [1, 3, 5].map((offset) => {
    const channel = parseInt(color.slice(offset, offset + 2), 16) / 255;
    return channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4;
  });
}

/** The WCAG 2 contrast ratio. */
function calculateContrast(...colors) {
  const luminances = colors.map((color) =>
    multiplyVectors(convertToLinearRgb(color), [0.2126, 0.7152, 0.0722]),
  );
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

const findLowContrastColors = (colors, background, minimumRatio) =>
  colors.filter((color) => calculateContrast(color, background) < minimumRatio);

describe.each(SCHEMES)('%s scheme', (scheme) => {
  it.each(PALETTE_IDS)('gives every curve of palette %d 3:1 on a card', (paletteId) => {
    expect(
      findLowContrastColors(
        Object.values(getSeriesColors(paletteId, scheme)),
        CARD_COLORS[scheme],
        3,
      ),
    ).toEqual([]);
  });

  it.each(WIDGET_THEMES)('gives the text of the %s widget 4.5:1', (theme) => {
    const { background, text, mutedText, criticalText } = getWidgetColors(theme, scheme);
    expect(findLowContrastColors([text, mutedText, criticalText], background, 4.5)).toEqual([]);
  });

  it.each(WIDGET_THEMES)('gives the curves of the %s widget 3:1 in every palette', (theme) => {
    const colors = getWidgetColors(theme, scheme);
    const curveColors = PALETTE_IDS.flatMap((paletteId) =>
      PRIMARY_KEYS.map((key) => getSeriesColors(paletteId, colors.scheme)[key]),
    );
    expect(findLowContrastColors(curveColors, colors.background, 3)).toEqual([]);
  });

  it.each([null, ...PROFILE_COLORS.map(({ color }) => color)])(
    'gives the avatar initial for the colour %s 4.5:1',
    (color) => {
      const { background, text } = getAvatarColors(color, scheme);
      expect(calculateContrast(text, background)).toBeGreaterThanOrEqual(4.5);
    },
  );

  // The matrices simulate complete dichromacy in linear RGB (Machado, Oliveira and Fernandes, 2009).
  // prettier-ignore
  it.each([
    ['protanopia', [[0.152, 1.053, -0.205], [0.115, 0.786, 0.099], [-0.004, -0.048, 1.052]]],
    ['deuteranopia', [[0.367, 0.861, -0.228], [0.28, 0.673, 0.047], [-0.012, 0.043, 0.969]]],
    ['tritanopia', [[1.256, -0.077, -0.179], [-0.078, 0.931, 0.148], [0.005, 0.691, 0.304]]],
  ])('keeps the primary colours of Clear apart with %s', (_name, matrix) => {
    const simulatedColors = PRIMARY_KEYS.map((key) => {
      const linearRgb = convertToLinearRgb(getSeriesColors(4, scheme)[key]);
      return matrix.map((row) => multiplyVectors(row, linearRgb));
    });
    const distances = simulatedColors.map((color, index) =>
      Math.hypot(...color.map((value, channel) => value - simulatedColors.at(index - 1)[channel])),
    );
    expect(Math.min(...distances)).toBeGreaterThan(0.2);
  });
});

it.each(Object.entries(SKY_GRADIENTS))(
  'gives 90 %% white text on the %s sky 4.5:1',
  (_phase, gradient) => {
    const ratios = gradient.map((color) =>
      calculateContrast(mixColors(color, '#ffffff', 0.9), color),
    );
    expect(Math.min(...ratios)).toBeGreaterThanOrEqual(4.5);
  },
);
