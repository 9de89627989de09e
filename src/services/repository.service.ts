import type { AppData } from '@/domain/appData';
import type { Profile } from '@/domain/profile';
import type { Settings } from '@/domain/settings';
import type { WidgetConfig } from '@/domain/widgetConfig';

/** Each method is one transaction. A rejected write leaves the stored data unchanged. */
export interface Repository {
  readAppData: () => Promise<AppData>;
  /** Inserts or updates `profile`, and activates it if no profile is active. */
  saveProfile: (profile: Profile) => Promise<AppData>;
  /** Clears all references to `profileId`. If it was active, `successorId` becomes active. */
  deleteProfile: (profileId: string, successorId: string | null) => Promise<AppData>;
  updateSettings: (changes: Partial<Settings>) => Promise<Settings>;
  /**
   * Merges `profiles` by id, where the later `updatedAt` wins, and applies `settingsChanges`.
   * A null `activeProfileId` keeps the active profile.
   */
  restoreBackup: (profiles: Profile[], settingsChanges: Partial<Settings>) => Promise<AppData>;
  readWidgetConfigs: () => Promise<WidgetConfig[]>;
  saveWidgetConfig: (config: WidgetConfig) => Promise<void>;
  deleteWidgetConfig: (widgetId: number) => Promise<void>;
}
