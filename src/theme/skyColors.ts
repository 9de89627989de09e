import type { SkyPhase, Twilight } from '@/domain/sun';

import type { HexColor } from './color';

/** Top and bottom colours. The sky cards look the same in both colour schemes. */
export const SKY_GRADIENTS: Record<SkyPhase, readonly [HexColor, HexColor]> = {
  day: ['#134a96', '#1b66b2'],
  goldenHour: ['#622d5e', '#a3461b'],
  twilight: ['#1b2260', '#5a3a82'],
  night: ['#0d142e', '#1a2256'],
};

export const SKY_COLORS = {
  text: '#ffffff',
  sun: '#ffe9a3',
  sunGlow: '#ffd45e',
  sea: '#0b2452',
} as const;

export const SEASCAPE_COLORS = {
  sky: ['#0c1735', '#1d3f8f'],
  farWave: '#f43f5e',
  nearWave: '#0e86c9',
} as const;

export const SYZYGY_COLORS = { new: '#18181b', full: '#fdf6dc' } as const;

export const TWILIGHT_COLORS: Record<Twilight['key'], HexColor> = {
  civil: '#6aaefc',
  nautical: '#3b68d9',
  astronomical: '#4640a3',
};
