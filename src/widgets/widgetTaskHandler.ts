import type { WidgetTaskHandler, WidgetTaskHandlerProps } from 'react-native-android-widget';

import { createContentContext } from '@/lib/contentContext';
import { logError } from '@/lib/logError';
import { planNotifications } from '@/lib/notificationPlan';
import type { Services } from '@/services/services';

import { loadWidgetRenderer } from './widgetRenderer';

async function drawWidget(
  services: Services,
  { widgetInfo, renderWidget }: WidgetTaskHandlerProps,
): Promise<void> {
  const createRepresentation = await loadWidgetRenderer(services);
  renderWidget(createRepresentation(widgetInfo));
}

/** Cancels nothing, because Android can deliver today's notification up to an hour late. */
async function extendNotifications(services: Services): Promise<void> {
  const appData = await services.repository.readAppData();
  const context = createContentContext(services, appData.settings.language);
  await services.notifications.extendSchedule(planNotifications(appData, context));
}

/** The handler never rejects, because a rejected task never reports its completion to Android. */
export function createWidgetTaskHandler(services: Services): WidgetTaskHandler {
  return async (task) => {
    if (task.widgetAction === 'WIDGET_DELETED') {
      await services.repository.deleteWidgetConfig(task.widgetInfo.widgetId).catch(logError);
      return;
    }
    await drawWidget(services, task).catch(logError);
    await extendNotifications(services).catch(logError);
  };
}
