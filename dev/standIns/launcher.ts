import type { NotificationService, ScheduledNotification } from '@/services/notifications.service';
import type { Subscribe } from '@/services/subscription';
import type { WidgetService } from '@/services/widgets.service';

import { parameters } from '../parameters';

interface LauncherState {
  notifications: ScheduledNotification[];
  /** The profile of the widget or notification that launches the app. */
  tappedProfileId: string | null;
}

/** What Android keeps outside the app. It lasts until the page reloads. */
export const launcherState: LauncherState = { notifications: [], tappedProfileId: null };

export function updateLauncherState(changes: Partial<LauncherState>): void {
  Object.assign(launcherState, changes);
}

let isRenderFailurePending = parameters.fail === 'render';

const subscribeToTaps: Subscribe<string> = (listener) => {
  // The navigator subscribes while it mounts, so this error reaches the error boundary.
  if (isRenderFailurePending) {
    isRenderFailurePending = false;
    throw new Error('Forced failure: fail=render');
  }
  if (launcherState.tappedProfileId) listener(launcherState.tappedProfileId);
  updateLauncherState({ tappedProfileId: null });
  return () => undefined;
};

const checkPermission = () => Promise.resolve(parameters.fail !== 'permission');

const storeSchedule = (notifications: ScheduledNotification[]) => {
  updateLauncherState({ notifications });
  return Promise.resolve();
};

export const launcherNotifications: NotificationService = {
  registerChannel: () => Promise.resolve(),
  requestPermission: checkPermission,
  hasPermission: checkPermission,
  openSystemSettings: () => {
    window.alert('A phone opens its system settings here.');
    return Promise.resolve();
  },
  replaceSchedule: storeSchedule,
  extendSchedule: storeSchedule,
  subscribeToTaps,
};

export const launcherWidgets: WidgetService = {
  // The launcher page draws the widgets each time it opens.
  updateWidgets: () => Promise.resolve(),
  subscribeToTaps,
};
