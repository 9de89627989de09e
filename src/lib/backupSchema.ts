import * as v from 'valibot';

import type { IsoDate } from '@/domain/calendarDate';
import { parseLatitude, parseLongitude } from '@/domain/coordinates';
import { validateBirthDate, validateName } from '@/domain/profile';
import type { Result } from '@/domain/result';
import { RHYTHM_KEYS } from '@/domain/rhythms';
import { APPEARANCES, DEFAULT_SETTINGS, LANGUAGE_SETTINGS, PALETTE_IDS } from '@/domain/settings';
import { isTimeOfDay } from '@/domain/timeZone';

/** Runs a domain validator as a pipe action. The error code becomes the issue message. */
function applyValidator<Value>(validate: (input: Value) => Result<Value, string>) {
  return v.rawTransform<Value, Value>(({ dataset, addIssue }) => {
    const result = validate(dataset.value);
    if (result.ok) return result.value;
    addIssue({ message: result.error });
    return dataset.value;
  });
}

function createCoordinateSchema(parseCoordinate: (text: string) => Result<number, string>) {
  return v.nullish(
    v.pipe(
      v.number(),
      applyValidator((degrees) => parseCoordinate(String(degrees))),
    ),
    null,
  );
}

const timestampSchema = v.pipe(
  v.string(),
  v.isoTimestamp(),
  v.check((text) => !Number.isNaN(Date.parse(text))),
  v.transform((text) => new Date(text).toISOString()),
);

export function createProfileSchema(today: IsoDate) {
  return v.object({
    id: v.pipe(v.string(), v.nonEmpty()),
    name: v.pipe(v.string(), applyValidator(validateName)),
    birthDate: v.pipe(
      v.string(),
      v.trim(),
      applyValidator((text) => validateBirthDate(text, today)),
    ),
    birthTime: v.nullish(v.pipe(v.string(), v.trim(), v.check(isTimeOfDay)), null),
    color: v.nullish(v.pipe(v.string(), v.trim(), v.regex(/^#[0-9a-f]{6}$/i)), null),
    createdAt: timestampSchema,
    updatedAt: timestampSchema,
  });
}

/** Omits `notifyEnabled`, which depends on a permission of the device, and `locationCity`. */
export const settingsSchema = v.object({
  activeProfileId: v.nullish(v.string(), null),
  locationMode: v.optional(v.picklist(['list', 'manual']), DEFAULT_SETTINGS.locationMode),
  locationId: v.nullish(v.string(), null),
  manualLat: createCoordinateSchema(parseLatitude),
  manualLon: createCoordinateSchema(parseLongitude),
  notifyTime: v.optional(v.pipe(v.string(), v.check(isTimeOfDay)), DEFAULT_SETTINGS.notifyTime),
  notifyCriticalOnly: v.optional(v.boolean(), DEFAULT_SETTINGS.notifyCriticalOnly),
  notifyProfileId: v.nullish(v.string(), null),
  paletteId: v.optional(v.picklist(PALETTE_IDS), DEFAULT_SETTINGS.paletteId),
  appearance: v.optional(v.picklist(APPEARANCES), DEFAULT_SETTINGS.appearance),
  language: v.optional(v.picklist(LANGUAGE_SETTINGS), DEFAULT_SETTINGS.language),
  showDailyValues: v.optional(v.boolean(), DEFAULT_SETTINGS.showDailyValues),
  showMoonLine: v.optional(v.boolean(), DEFAULT_SETTINGS.showMoonLine),
  showLunarValues: v.optional(v.boolean(), DEFAULT_SETTINGS.showLunarValues),
  showSecondary: v.optional(v.boolean(), DEFAULT_SETTINGS.showSecondary),
  showComposite: v.optional(v.boolean(), DEFAULT_SETTINGS.showComposite),
  hiddenRhythms: v.optional(v.array(v.picklist(RHYTHM_KEYS)), DEFAULT_SETTINGS.hiddenRhythms),
});

export type FileSettings = v.InferOutput<typeof settingsSchema>;
