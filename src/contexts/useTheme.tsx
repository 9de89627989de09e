import { StatusBar } from 'expo-status-bar';
import { useThemeColor } from 'heroui-native/hooks';
import { createContext, type PropsWithChildren, useLayoutEffect } from 'react';
import { Uniwind, useUniwind } from 'uniwind';

import type { Settings } from '@/domain/settings';
import type { ColorScheme } from '@/theme/color';
import { getSeriesColors, type SeriesColors } from '@/theme/palettes';

import { useForegroundValue } from './useForegroundValue';
import { useRequiredContext } from './useRequiredContext';
import { useServices } from './useServices';

interface Theme {
  scheme: ColorScheme;
  /** HeroUI tokens, for SVG and icon props that take no class name. */
  colors: Record<
    'foreground' | 'muted' | 'surface' | 'border' | 'accent' | 'onAccent' | 'warning',
    string
  >;
  seriesColors: SeriesColors;
  /** The font scale of `DenseText`. */
  denseFontScale: number;
  /** True if text is too large for side-by-side layouts. */
  isLargeText: boolean;
}

const MAXIMUM_DENSE_FONT_SCALE = 1.2;

const ThemeContext = createContext<Theme | null>(null);

export function ThemeProvider({
  appearance,
  paletteId,
  children,
}: PropsWithChildren<Pick<Settings, 'appearance' | 'paletteId'>>) {
  useLayoutEffect(() => Uniwind.setTheme(appearance), [appearance]);
  const scheme = useUniwind().theme === 'dark' ? 'dark' : 'light';
  const fontScale = useForegroundValue(useServices().system.getFontScale);
  const [foreground, muted, surface, border, accent, onAccent, warning] = useThemeColor([
    'foreground',
    'muted',
    'surface',
    'border',
    'accent-soft-foreground',
    'accent-foreground',
    'warning-soft-foreground',
  ]);

  const theme: Theme = {
    scheme,
    colors: { foreground, muted, surface, border, accent, onAccent, warning },
    seriesColors: getSeriesColors(paletteId, scheme),
    denseFontScale: Math.min(fontScale, MAXIMUM_DENSE_FONT_SCALE),
    isLargeText: fontScale > MAXIMUM_DENSE_FONT_SCALE,
  };

  return (
    <ThemeContext value={theme}>
      <StatusBar style={scheme === 'dark' ? 'light' : 'dark'} />
      {children}
    </ThemeContext>
  );
}

export function useTheme(): Theme {
  return useRequiredContext(ThemeContext, 'ThemeContext');
}
