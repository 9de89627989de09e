'use no memo';

import type { ReactElement } from 'react';

import { resolveWidgetConfig, type WidgetTheme } from '@/domain/widgetConfig';
import { createContentContext } from '@/lib/contentContext';
import { logError } from '@/lib/logError';
import {
  createWidgetContent,
  createWidgetErrorContent,
  type WidgetContent,
  type WidgetFrame,
} from '@/lib/widgetContent';
import type { Services } from '@/services/services';
import type { ColorScheme } from '@/theme/color';
import { getWidgetColors } from '@/theme/widgetThemes';

import { WidgetView } from './WidgetView';

export type WidgetDataServices = Pick<Services, 'repository' | 'clock' | 'locale'>;

type WidgetRepresentation = Record<ColorScheme, ReactElement>;

export type WidgetRenderer = (widget: WidgetFrame & { widgetId: number }) => WidgetRepresentation;

function createRepresentation(
  content: WidgetContent,
  theme: WidgetTheme,
  frame: WidgetFrame,
): WidgetRepresentation {
  const createView = (scheme: ColorScheme) => (
    <WidgetView content={content} colors={getWidgetColors(theme, scheme)} frame={frame} />
  );
  // Drawing both modes for every theme replaces both stored images, so no outdated one remains.
  return { light: createView('light'), dark: createView('dark') };
}

/** Reads the stored data once. After a failed read, the renderer draws the error state. */
export async function loadWidgetRenderer(services: WidgetDataServices): Promise<WidgetRenderer> {
  try {
    const [appData, configs] = await Promise.all([
      services.repository.readAppData(),
      services.repository.readWidgetConfigs(),
    ]);
    const context = createContentContext(services, appData.settings.language);
    return (widget) => {
      const { profileId, theme } = resolveWidgetConfig(configs, widget.widgetId);
      return createRepresentation(createWidgetContent(appData, profileId, context), theme, widget);
    };
  } catch (error) {
    logError(error);
    const content = createWidgetErrorContent(createContentContext(services, 'system'));
    return (widget) => createRepresentation(content, 'system', widget);
  }
}
