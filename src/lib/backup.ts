import * as v from 'valibot';

import type { AppData } from '@/domain/appData';
import type { IsoDate } from '@/domain/calendarDate';
import { BIRTH_DATE_ERRORS, findProfile, NAME_ERRORS, type Profile } from '@/domain/profile';
import type { Result } from '@/domain/result';
import {
  createCityLocationSettings,
  createManualLocationSettings,
  EMPTY_LOCATION_SETTINGS,
  getManualCoordinates,
  type LocationSettings,
  type Settings,
} from '@/domain/settings';
import type { PickedFile } from '@/services/files.service';

import type { BackupError } from './backupError';
import { createProfileSchema, type FileSettings, settingsSchema } from './backupSchema';
import { findCity } from './cityList';

const FORMAT_NAME = 'daywave-backup';
const FORMAT_VERSION = 1;
const MAXIMUM_BYTE_COUNT = 5 * 1024 * 1024;
const MAXIMUM_PROFILE_COUNT = 10_000;

export interface Backup {
  profiles: Profile[];
  settings: Omit<Settings, 'notifyEnabled'>;
}

const formatSchema = v.object({ format: v.literal(FORMAT_NAME) });
const newerVersionSchema = v.object({ version: v.pipe(v.number(), v.gtValue(FORMAT_VERSION)) });
const documentSchema = v.object({
  version: v.literal(FORMAT_VERSION),
  profiles: v.array(v.unknown()),
  settings: v.nullish(settingsSchema, {}),
});

export function serializeBackup({ profiles, settings }: AppData): string {
  const backupDocument = {
    format: FORMAT_NAME,
    version: FORMAT_VERSION,
    profiles,
    settings: v.parse(settingsSchema, settings),
  };
  return `${JSON.stringify(backupDocument, null, 2)}\n`;
}

function parseJson(bytes: Uint8Array): Result<unknown, BackupError> {
  try {
    // Without `fatal`, another encoding would silently corrupt the names.
    return { ok: true, value: JSON.parse(new TextDecoder('utf-8', { fatal: true }).decode(bytes)) };
  } catch (error) {
    return { ok: false, error: { code: error instanceof SyntaxError ? 'notJson' : 'notUtf8' } };
  }
}

function createProfileError(
  entry: unknown,
  index: number,
  issue: v.BaseIssue<unknown>,
): BackupError {
  return {
    code: 'invalidProfile',
    index,
    name: v.is(v.object({ name: v.pipe(v.string(), v.maxLength(100)) }), entry)
      ? entry.name.trim()
      : null,
    field: v.getDotPath(issue) ?? 'id',
    violation:
      [...NAME_ERRORS, ...BIRTH_DATE_ERRORS].find((code) => code === issue.message) ?? null,
  };
}

function parseProfiles(entries: unknown[], today: IsoDate): Result<Profile[], BackupError> {
  if (entries.length > MAXIMUM_PROFILE_COUNT)
    return { ok: false, error: { code: 'tooManyProfiles' } };
  const profileSchema = createProfileSchema(today);
  const profilesById = new Map<string, Profile>();
  for (const [index, entry] of entries.entries()) {
    const result = v.safeParse(profileSchema, entry);
    if (!result.success)
      return { ok: false, error: createProfileError(entry, index, result.issues[0]) };
    const profile = result.output;
    const duplicate = profilesById.get(profile.id);
    if (duplicate) {
      return {
        ok: false,
        error: { code: 'duplicateId', firstName: duplicate.name, secondName: profile.name },
      };
    }
    profilesById.set(profile.id, profile);
  }
  return { ok: true, value: [...profilesById.values()] };
}

function resolveLocation(settings: FileSettings): LocationSettings {
  if (settings.locationMode === 'manual') {
    const coordinates = getManualCoordinates(settings);
    return coordinates ? createManualLocationSettings(coordinates) : EMPTY_LOCATION_SETTINGS;
  }
  const city = settings.locationId === null ? null : findCity(settings.locationId);
  return city ? createCityLocationSettings(city) : EMPTY_LOCATION_SETTINGS;
}

/** Looks up the ids in `settings`. An id that refers to no profile or city becomes null. */
function resolveReferences(settings: FileSettings, profiles: Profile[]): Backup['settings'] {
  return {
    ...settings,
    ...resolveLocation(settings),
    activeProfileId: findProfile(profiles, settings.activeProfileId)?.id ?? null,
    notifyProfileId: findProfile(profiles, settings.notifyProfileId)?.id ?? null,
  };
}

export function parseBackup(bytes: Uint8Array, today: IsoDate): Result<Backup, BackupError> {
  if (bytes.length > MAXIMUM_BYTE_COUNT) return { ok: false, error: { code: 'tooLarge' } };
  const json = parseJson(bytes);
  if (!json.ok) return json;
  if (!v.is(formatSchema, json.value)) return { ok: false, error: { code: 'foreignFormat' } };
  if (v.is(newerVersionSchema, json.value)) return { ok: false, error: { code: 'newerVersion' } };

  const content = v.safeParse(documentSchema, json.value);
  if (!content.success) {
    return {
      ok: false,
      error: { code: 'invalidField', field: v.getDotPath(content.issues[0]) ?? '' },
    };
  }
  const profiles = parseProfiles(content.output.profiles, today);
  if (!profiles.ok) return profiles;
  const settings = resolveReferences(content.output.settings, profiles.value);
  return { ok: true, value: { profiles: profiles.value, settings } };
}

/** Rejects an oversized `file` without reading it. */
export async function readBackupFile(
  file: PickedFile,
  today: IsoDate,
): Promise<Result<Backup, BackupError>> {
  if (file.byteCount > MAXIMUM_BYTE_COUNT) return { ok: false, error: { code: 'tooLarge' } };
  return parseBackup(await file.readBytes(), today);
}
