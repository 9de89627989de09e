import { createContext, type PropsWithChildren, useMemo } from 'react';

import type { AppData } from '@/domain/appData';
import { findProfile, type Profile, type ProfileFields } from '@/domain/profile';
import type { Settings } from '@/domain/settings';

import { useFormatter } from './useFormatter';
import { useRequiredContext } from './useRequiredContext';
import { useServices } from './useServices';

/** `profiles` is sorted by name. An action that rejects leaves the state unchanged. */
interface AppDataValue extends AppData {
  activeProfile: Profile | null;
  /** Updates `existingProfile`, or creates a profile if it is null. */
  saveProfile: (fields: ProfileFields, existingProfile: Profile | null) => Promise<void>;
  deleteProfile: (profileId: string) => Promise<void>;
  updateSettings: (changes: Partial<Settings>) => Promise<void>;
  restoreBackup: (profiles: Profile[], settingsChanges: Partial<Settings>) => Promise<void>;
}

interface AppDataProviderProps extends PropsWithChildren {
  appData: AppData;
  onCommit: (changes: Partial<AppData>) => void;
}

const AppDataContext = createContext<AppDataValue | null>(null);

export function AppDataProvider({ appData, onCommit, children }: AppDataProviderProps) {
  const { repository, clock, system } = useServices();
  const { language } = useFormatter();

  const profiles = useMemo(() => {
    const collator = new Intl.Collator(language, { numeric: true });
    return [...appData.profiles].sort((first, second) => collator.compare(first.name, second.name));
  }, [appData.profiles, language]);

  const value: AppDataValue = {
    profiles,
    settings: appData.settings,
    activeProfile: findProfile(profiles, appData.settings.activeProfileId),

    saveProfile: async (fields, existingProfile) => {
      const updatedAt = clock.getCurrentInstant().toISOString();
      const { id, createdAt } = existingProfile ?? {
        id: system.createUuid(),
        createdAt: updatedAt,
      };
      onCommit(await repository.saveProfile({ id, ...fields, createdAt, updatedAt }));
    },

    deleteProfile: async (profileId) => {
      const successor = profiles.find((profile) => profile.id !== profileId);
      onCommit(await repository.deleteProfile(profileId, successor?.id ?? null));
    },

    updateSettings: async (changes) => {
      onCommit({ settings: await repository.updateSettings(changes) });
    },

    restoreBackup: async (backupProfiles, settingsChanges) => {
      onCommit(await repository.restoreBackup(backupProfiles, settingsChanges));
    },
  };

  return <AppDataContext value={value}>{children}</AppDataContext>;
}

export function useAppData(): AppDataValue {
  return useRequiredContext(AppDataContext, 'AppDataContext');
}
