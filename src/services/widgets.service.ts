import type { Subscribe } from './subscription';

export interface WidgetService {
  /** Redraws every widget from the stored data. */
  updateWidgets: () => Promise<void>;
  /** Emits the profile id of each tap, including the tap that launched the app. */
  subscribeToTaps: Subscribe<string>;
}
