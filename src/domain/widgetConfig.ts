export const WIDGET_THEMES = ['system', 'light', 'dark', 'midnight', 'forest', 'plum'] as const;

export type WidgetTheme = (typeof WIDGET_THEMES)[number];

/** The provider names that app.json declares. */
export const WIDGET_NAMES = ['Compact', 'Wide'] as const;

export interface WidgetConfig {
  widgetId: number;
  /** Null follows the active profile. */
  profileId: string | null;
  theme: WidgetTheme;
}

/** A widget has no stored row until its configuration is saved, and uses the defaults. */
export function resolveWidgetConfig(
  configs: readonly WidgetConfig[],
  widgetId: number,
): WidgetConfig {
  const storedConfig = configs.find((config) => config.widgetId === widgetId);
  return storedConfig ?? { widgetId, profileId: null, theme: 'system' };
}
