import type { Subscribe } from './subscription';

export interface ScheduledNotification {
  /** Scheduling an id again replaces the pending notification with that id. */
  id: string;
  instant: Date;
  title: string;
  body: string;
  profileId: string;
}

/** `replaceSchedule` and `extendSchedule` take effect in call order. */
export interface NotificationService {
  /** Creates or renames the Android channel. Must precede `requestPermission`. */
  registerChannel: (channelName: string) => Promise<void>;
  /** Resolves to true if permission is granted. */
  requestPermission: () => Promise<boolean>;
  hasPermission: () => Promise<boolean>;
  openSystemSettings: () => Promise<void>;
  /** Cancels all pending notifications, then schedules `notifications`. */
  replaceSchedule: (notifications: ScheduledNotification[]) => Promise<void>;
  /** Schedules `notifications` without cancelling any. */
  extendSchedule: (notifications: ScheduledNotification[]) => Promise<void>;
  /** Emits the profile id of each tap, including the tap that launched the app. */
  subscribeToTaps: Subscribe<string>;
}
