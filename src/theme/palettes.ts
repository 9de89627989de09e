import { createRecord } from '@/domain/record';
import { RHYTHM_KEYS } from '@/domain/rhythms';
import type { PaletteId } from '@/domain/settings';

import type { ColorScheme, HexColor } from './color';
import type { SeriesKey } from './series';

export type SeriesColors = Record<SeriesKey, HexColor>;

/** Each variant has at least 3:1 contrast against the card colour of its scheme. */
const HUES = {
  rose: { light: '#e11d48', dark: '#fb4f6e' },
  red: { light: '#a81c1c', dark: '#fca5a5' },
  orange: { light: '#ea580c', dark: '#fb923c' },
  amber: { light: '#b97a04', dark: '#f0b90b' },
  brown: { light: '#92542c', dark: '#d1a07a' },
  olive: { light: '#77771b', dark: '#c9c75a' },
  lime: { light: '#5a960c', dark: '#a3e635' },
  green: { light: '#15803d', dark: '#4ade80' },
  teal: { light: '#0d9488', dark: '#2dd4bf' },
  cyan: { light: '#0e7490', dark: '#a5f3fc' },
  sky: { light: '#0284c7', dark: '#22aff0' },
  blue: { light: '#0869d4', dark: '#3b93f7' },
  indigo: { light: '#4338ca', dark: '#818cf8' },
  violet: { light: '#8456f2', dark: '#b197fc' },
  fuchsia: { light: '#b820cb', dark: '#e469f7' },
  pink: { light: '#db4a9b', dark: '#f78fc7' },
  slate: { light: '#64748b', dark: '#a9b4c6' },
  // After the Okabe–Ito palette for colour vision deficiency, with lightness adjusted for contrast.
  safeVermilion: { light: '#d55e00', dark: '#e8690f' },
  safeBlue: { light: '#0072b2', dark: '#3d9be0' },
  safeBlackOrYellow: { light: '#27272a', dark: '#f5ee8a' },
  safeGreen: { light: '#00966d', dark: '#1fc497' },
  safePurple: { light: '#c4659a', dark: '#e08fbd' },
  safeOrange: { light: '#b57b00', dark: '#f0b030' },
  safeSky: { light: '#2f92cc', dark: '#a3dafa' },
} as const satisfies Record<string, Record<ColorScheme, HexColor>>;

interface Palette {
  name: string;
  hues: Record<SeriesKey, keyof typeof HUES>;
}

// prettier-ignore
export const PALETTES = {
  0: {
    name: 'classic',
    hues: {
      physical: 'rose', emotional: 'sky', intellectual: 'amber', average: 'blue', moon: 'slate',
      intuitive: 'violet', aesthetic: 'pink', awareness: 'teal', spiritual: 'lime',
      passion: 'fuchsia', wisdom: 'green', mastery: 'orange',
      perception: 'brown', psychic: 'indigo', success: 'cyan',
    },
  },
  1: {
    name: 'aurora',
    hues: {
      physical: 'green', emotional: 'violet', intellectual: 'sky', average: 'teal', moon: 'slate',
      intuitive: 'fuchsia', aesthetic: 'rose', awareness: 'amber', spiritual: 'cyan',
      passion: 'pink', wisdom: 'indigo', mastery: 'teal',
      perception: 'lime', psychic: 'orange', success: 'brown',
    },
  },
  2: {
    name: 'sunset',
    hues: {
      physical: 'orange', emotional: 'pink', intellectual: 'indigo', average: 'rose', moon: 'slate',
      intuitive: 'amber', aesthetic: 'fuchsia', awareness: 'sky', spiritual: 'teal',
      passion: 'rose', wisdom: 'violet', mastery: 'brown',
      perception: 'olive', psychic: 'cyan', success: 'green',
    },
  },
  3: {
    name: 'forest',
    hues: {
      physical: 'brown', emotional: 'teal', intellectual: 'lime', average: 'green', moon: 'slate',
      intuitive: 'indigo', aesthetic: 'rose', awareness: 'amber', spiritual: 'sky',
      passion: 'red', wisdom: 'green', mastery: 'olive',
      perception: 'orange', psychic: 'fuchsia', success: 'cyan',
    },
  },
  4: {
    name: 'clear',
    // Seven hues stay distinguishable, so the composites repeat six and differ by stroke.
    hues: {
      physical: 'safeVermilion', emotional: 'safeBlue', intellectual: 'safeBlackOrYellow',
      average: 'safeBlue', moon: 'slate',
      intuitive: 'safeGreen', aesthetic: 'safePurple', awareness: 'safeOrange', spiritual: 'safeSky',
      passion: 'safeVermilion', wisdom: 'safeBlue', mastery: 'safeOrange',
      perception: 'safeGreen', psychic: 'safePurple', success: 'safeSky',
    },
  },
} as const satisfies Record<PaletteId, Palette>;

export function getSeriesColors(paletteId: PaletteId, scheme: ColorScheme): SeriesColors {
  const { hues } = PALETTES[paletteId];
  return createRecord([...RHYTHM_KEYS, 'average', 'moon'], (key) => HUES[hues[key]][scheme]);
}
