import type { WidgetTheme } from '@/domain/widgetConfig';

import type { ColorScheme, HexColor } from './color';

export interface WidgetColors {
  /** Selects the palette variant that has enough contrast against `background`. */
  scheme: ColorScheme;
  background: HexColor;
  text: HexColor;
  mutedText: HexColor;
  criticalText: HexColor;
}

const DARK_BASE = { scheme: 'dark', text: '#ffffff', criticalText: '#fdab63' } as const;

const WIDGET_COLORS: Record<Exclude<WidgetTheme, 'system'>, WidgetColors> = {
  light: {
    scheme: 'light',
    background: '#ffffff',
    text: '#18181b',
    mutedText: '#5f5f68',
    criticalText: '#b93d0b',
  },
  dark: { ...DARK_BASE, background: '#18181b', mutedText: '#b0b0b8' },
  midnight: { ...DARK_BASE, background: '#111a3a', mutedText: '#aeb9e0' },
  forest: { ...DARK_BASE, background: '#0f2f27', mutedText: '#a5cdbf' },
  plum: { ...DARK_BASE, background: '#3a1233', mutedText: '#ddb3d4' },
};

export const WALLPAPER_GRADIENT = ['#47618f', '#b78a88'] as const;

export function getWidgetColors(theme: WidgetTheme, systemScheme: ColorScheme): WidgetColors {
  return WIDGET_COLORS[theme === 'system' ? systemScheme : theme];
}
