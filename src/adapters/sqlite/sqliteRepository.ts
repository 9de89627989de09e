import type { AppData } from '@/domain/appData';
import type { Profile } from '@/domain/profile';
import { planProfileMerge } from '@/domain/profileMerge';
import { DEFAULT_SETTINGS, type Settings } from '@/domain/settings';
import type { WidgetConfig } from '@/domain/widgetConfig';
import type { Repository } from '@/services/repository.service';

import type { Database } from './database';
import { createTransactionRunner } from './transactions';

function readProfiles(database: Database): Promise<Profile[]> {
  return database.getAllAsync<Profile>('SELECT * FROM profiles ORDER BY rowid');
}

/** One statement for any number of profiles, because each statement is a native call. */
async function upsertProfiles(database: Database, profiles: Profile[]): Promise<void> {
  // SQLite needs a WHERE clause to parse ON CONFLICT after a SELECT.
  await database.runAsync(
    `INSERT INTO profiles (id, name, birthDate, birthTime, color, createdAt, updatedAt)
     SELECT value ->> 'id', value ->> 'name', value ->> 'birthDate', value ->> 'birthTime',
            value ->> 'color', value ->> 'createdAt', value ->> 'updatedAt'
     FROM json_each(?) WHERE true
     ON CONFLICT (id) DO UPDATE SET
       name = excluded.name, birthDate = excluded.birthDate, birthTime = excluded.birthTime,
       color = excluded.color, createdAt = excluded.createdAt, updatedAt = excluded.updatedAt`,
    [JSON.stringify(profiles)],
  );
}

async function readSettings(database: Database): Promise<Settings> {
  const [row] = await database.getAllAsync<{ json: string }>('SELECT json FROM settings');
  const storedSettings = row ? (JSON.parse(row.json) as Partial<Settings>) : {};
  return { ...DEFAULT_SETTINGS, ...storedSettings };
}

async function updateSettings(database: Database, changes: Partial<Settings>): Promise<Settings> {
  const settings = { ...(await readSettings(database)), ...changes };
  await database.runAsync('REPLACE INTO settings (id, json) VALUES (1, ?)', [
    JSON.stringify(settings),
  ]);
  return settings;
}

async function ensureActiveProfile(database: Database, candidate: Profile) {
  const { activeProfileId } = await readSettings(database);
  if (activeProfileId === null) {
    await updateSettings(database, { activeProfileId: candidate.id });
  }
}

async function readAppData(database: Database): Promise<AppData> {
  return { profiles: await readProfiles(database), settings: await readSettings(database) };
}

export function createSqliteRepository(openDatabase: () => Promise<Database>): Repository {
  const runTransaction = createTransactionRunner(openDatabase);
  return {
    readAppData: () => runTransaction(readAppData),

    saveProfile: (profile) =>
      runTransaction(async (database) => {
        await upsertProfiles(database, [profile]);
        await ensureActiveProfile(database, profile);
        return readAppData(database);
      }),

    deleteProfile: (profileId, successorId) =>
      runTransaction(async (database) => {
        await database.runAsync('DELETE FROM profiles WHERE id = ?', [profileId]);
        const { activeProfileId, notifyProfileId } = await readSettings(database);
        await updateSettings(database, {
          activeProfileId: activeProfileId === profileId ? successorId : activeProfileId,
          notifyProfileId: notifyProfileId === profileId ? null : notifyProfileId,
        });
        return readAppData(database);
      }),

    updateSettings: (changes) => runTransaction((database) => updateSettings(database, changes)),

    restoreBackup: (profiles, settingsChanges) =>
      runTransaction(async (database) => {
        const { added, updated } = planProfileMerge(await readProfiles(database), profiles);
        await upsertProfiles(database, [...added, ...updated]);
        const storedSettings = await readSettings(database);
        const activeProfileId =
          settingsChanges.activeProfileId ??
          storedSettings.activeProfileId ??
          profiles[0]?.id ??
          null;
        await updateSettings(database, { ...settingsChanges, activeProfileId });
        return readAppData(database);
      }),

    readWidgetConfigs: () =>
      runTransaction((database) =>
        database.getAllAsync<WidgetConfig>('SELECT * FROM widgetConfigs'),
      ),

    saveWidgetConfig: ({ widgetId, profileId, theme }) =>
      runTransaction(async (database) => {
        // The subquery yields null if the profile was deleted while the configuration was open.
        await database.runAsync(
          `REPLACE INTO widgetConfigs (widgetId, profileId, theme)
           VALUES (?, (SELECT id FROM profiles WHERE id = ?), ?)`,
          [widgetId, profileId, theme],
        );
      }),

    deleteWidgetConfig: (widgetId) =>
      runTransaction(async (database) => {
        await database.runAsync('DELETE FROM widgetConfigs WHERE widgetId = ?', [widgetId]);
      }),
  };
}
