import { type IsoDate, isIsoDate, MINIMUM_DATE } from './calendarDate';
import type { Result } from './result';
import type { TimeOfDay } from './timeZone';

export interface ProfileFields {
  name: string;
  birthDate: IsoDate;
  birthTime: TimeOfDay | null;
  /** `#rrggbb`. */
  color: string | null;
}

export interface Profile extends ProfileFields {
  id: string;
  createdAt: string;
  updatedAt: string;
}

export type DateFieldKey = 'day' | 'month' | 'year';
export type DateFields = Record<DateFieldKey, string>;

export const NAME_ERRORS = ['nameEmpty', 'nameTooLong'] as const;
export const BIRTH_DATE_ERRORS = [
  'dateIncomplete',
  'yearNotFourDigits',
  'dateNonexistent',
  'dateBefore1900',
  'dateAfterToday',
] as const;

export type NameError = (typeof NAME_ERRORS)[number];
export type BirthDateError = (typeof BIRTH_DATE_ERRORS)[number];

const MAXIMUM_NAME_CODE_POINTS = 40;

export function validateName(text: string): Result<string, NameError> {
  // Pasted text can hold line breaks and tabs, which a single-line field shows as spaces.
  const name = text.replace(/\p{Cc}+/gu, ' ').trim();
  if (name === '') return { ok: false, error: 'nameEmpty' };
  if (Array.from(name).length > MAXIMUM_NAME_CODE_POINTS)
    return { ok: false, error: 'nameTooLong' };
  return { ok: true, value: name };
}

export function validateBirthDate(text: string, today: IsoDate): Result<IsoDate, BirthDateError> {
  if (!isIsoDate(text)) return { ok: false, error: 'dateNonexistent' };
  if (text < MINIMUM_DATE) return { ok: false, error: 'dateBefore1900' };
  if (text > today) return { ok: false, error: 'dateAfterToday' };
  return { ok: true, value: text };
}

/** Maps full-width digits to ASCII and drops spaces and the dot of a German ordinal ("9."). */
function normalizeDateField(text: string): string {
  return text.normalize('NFKC').trim().replace(/\.$/, '');
}

export function parseBirthDate(
  fields: DateFields,
  today: IsoDate,
): Result<IsoDate, BirthDateError> {
  const day = normalizeDateField(fields.day);
  const month = normalizeDateField(fields.month);
  const year = normalizeDateField(fields.year);
  if (day === '' || month === '' || year === '') return { ok: false, error: 'dateIncomplete' };
  if (!/^\d{4}$/.test(year)) return { ok: false, error: 'yearNotFourDigits' };
  return validateBirthDate(`${year}-${month.padStart(2, '0')}-${day.padStart(2, '0')}`, today);
}

export function splitIntoDateFields(date: IsoDate): DateFields {
  return { year: date.slice(0, 4), month: date.slice(5, 7), day: date.slice(8, 10) };
}

export function findProfile(
  profiles: readonly Profile[],
  profileId: string | null,
): Profile | null {
  return profiles.find((profile) => profile.id === profileId) ?? null;
}
