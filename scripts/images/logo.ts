import type { ColorScheme } from '@/theme/color';
import { getSeriesColors } from '@/theme/palettes';

export type LogoColors = [sun: string, upperWave: string, lowerWave: string];

interface LogoOptions {
  colors: LogoColors;
  /** The width of the logo as a fraction of the image. */
  scale: number;
  hasBackground?: boolean;
}

const UPPER_WAVE = 'M-45 16C-33 -1 -18 -1 0 12S33 25 45 8';

export function getLogoColors(scheme: ColorScheme): LogoColors {
  const { physical, emotional } = getSeriesColors(0, scheme);
  return [scheme === 'dark' ? '#ffd45e' : '#f0ac0b', physical, emotional];
}

/** A sun that rises behind two waves. */
export function buildLogoSvg({
  colors: [sun, upperWave, lowerWave],
  scale,
  hasBackground,
}: LogoOptions): string {
  return `<svg xmlns="http://www.w3.org/2000/svg" width="1024" height="1024" viewBox="-50 -50 100 100">
    <linearGradient id="sky" x2="0" y2="1">
      <stop stop-color="#0d1636"/><stop offset="1" stop-color="#1c3a86"/>
    </linearGradient>
    <clipPath id="aboveWaves"><path transform="translate(0 -10)" d="${UPPER_WAVE}V-60H-45Z"/></clipPath>
    ${hasBackground ? '<rect x="-50" y="-50" width="100" height="100" fill="url(#sky)"/>' : ''}
    <g transform="scale(${scale})" fill="none" stroke-width="10" stroke-linecap="round">
      <circle cx="8" cy="-7" r="29" fill="${sun}" clip-path="url(#aboveWaves)"/>
      <path d="${UPPER_WAVE}" stroke="${upperWave}"/>
      <path d="${UPPER_WAVE}" stroke="${lowerWave}" transform="translate(0 18)"/>
    </g>
  </svg>`;
}
