import { planProfileMerge } from '@/domain/profileMerge';
import { DEFAULT_SETTINGS } from '@/domain/settings';
import type { Repository } from '@/services/repository.service';

export function createMemoryRepository(): Repository {
  const profilesById = new Map();
  const widgetConfigsById = new Map();
  let settings = DEFAULT_SETTINGS;

  const readAppData = async () => ({ profiles: [...profilesById.values()], settings });

  const updateSettings = async (changes) => {
    settings = { ...settings, ...changes };
    return settings;
  };

  const ensureActiveProfile = (candidate) =>
    updateSettings({ activeProfileId: settings.activeProfileId ?? candidate?.id ?? null });

  const saveWidgetConfig = async (config) => {
    const profileId = profilesById.has(config.profileId) ? config.profileId : null;
    widgetConfigsById.set(config.widgetId, { ...config, profileId });
  };

  return {
    readAppData,
    updateSettings,
    saveWidgetConfig,

    saveProfile: async (profile) => {
      profilesById.set(profile.id, profile);
      await ensureActiveProfile(profile);
      return readAppData();
    },

    deleteProfile: async (profileId, successorId) => {
      profilesById.delete(profileId);
      if (settings.activeProfileId === profileId)
        await updateSettings({ activeProfileId: successorId });
      if (settings.notifyProfileId === profileId) await updateSettings({ notifyProfileId: null });
      for (const config of widgetConfigsById.values()) await saveWidgetConfig(config);
      return readAppData();
    },

    restoreBackup: async (profiles, settingsChanges) => {
      const { added, updated } = planProfileMerge([...profilesById.values()], profiles);
      for (const profile of [...added, ...updated]) profilesById.set(profile.id, profile);
      await updateSettings({
        ...settingsChanges,
        activeProfileId: settingsChanges.activeProfileId ?? settings.activeProfileId,
      });
      await ensureActiveProfile(profiles[0]);
      return readAppData();
    },

    readWidgetConfigs: async () => [...widgetConfigsById.values()],

    deleteWidgetConfig: async (widgetId) => {
      widgetConfigsById.delete(widgetId);
    },
  };
}
