import { Linking } from 'react-native';
import { getWidgetInfo, requestWidgetUpdateById } from 'react-native-android-widget';

import { WIDGET_NAMES } from '@/domain/widgetConfig';
import { logError } from '@/lib/logError';
import { parseProfileLink } from '@/lib/profileLink';
import { createTaskQueue } from '@/lib/taskQueue';
import type { WidgetService } from '@/services/widgets.service';

import { loadWidgetRenderer, type WidgetDataServices } from './widgetRenderer';

async function drawWidgets(services: WidgetDataServices): Promise<void> {
  // On iOS, `getWidgetInfo` resolves to an empty list.
  const widgets = (await Promise.all(WIDGET_NAMES.map(getWidgetInfo))).flat();
  if (widgets.length === 0) return;
  const renderWidget = await loadWidgetRenderer(services);
  // Unlike `requestWidgetUpdate`, this call resolves only after it has drawn.
  for (const { widgetName, widgetId } of widgets) {
    await requestWidgetUpdateById({ widgetName, widgetId, renderWidget });
  }
}

function subscribeToTaps(listener: (profileId: string) => void): () => void {
  const handleUrl = (url: string | null) => {
    const profileId = url && parseProfileLink(url);
    if (profileId) listener(profileId);
  };
  Linking.getInitialURL().then(handleUrl, logError);
  const subscription = Linking.addEventListener('url', ({ url }) => handleUrl(url));
  return () => subscription.remove();
}

export function createWidgetService(services: WidgetDataServices): WidgetService {
  // The queue keeps an earlier update from drawing over a later one.
  const enqueueTask = createTaskQueue();
  return { updateWidgets: () => enqueueTask(() => drawWidgets(services)), subscribeToTaps };
}
