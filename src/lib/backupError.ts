import type { TFunction } from 'i18next';

import type { BirthDateError, NameError } from '@/domain/profile';

interface InvalidProfileError {
  code: 'invalidProfile';
  index: number;
  name: string | null;
  field: string;
  /** Null if `field` is missing or malformed. */
  violation: NameError | BirthDateError | null;
}

export type BackupError =
  | {
      code:
        | 'unreadable'
        | 'tooLarge'
        | 'notUtf8'
        | 'notJson'
        | 'foreignFormat'
        | 'newerVersion'
        | 'tooManyProfiles';
    }
  | { code: 'invalidField'; field: string }
  | { code: 'duplicateId'; firstName: string; secondName: string }
  | InvalidProfileError;

function describeInvalidProfile(
  t: TFunction,
  { index, name, field, violation }: InvalidProfileError,
): string {
  const number = index + 1;
  const subject = name
    ? t('backup.invalidNamedProfile', { number, name })
    : t('backup.invalidProfile', { number });
  if (violation === 'dateNonexistent') return `${subject} ${t('backup.invalidBirthDate')}`;
  return `${subject} ${violation ? t(`profileErrors.${violation}`) : t('backup.invalidField', { field })}`;
}

export function describeBackupError(t: TFunction, error: BackupError): string {
  switch (error.code) {
    case 'invalidProfile':
      return describeInvalidProfile(t, error);
    case 'invalidField':
      return t('backup.invalidField', { field: error.field });
    case 'duplicateId':
      return t('backup.duplicateId', { firstName: error.firstName, secondName: error.secondName });
    default:
      return t(`backup.errors.${error.code}`);
  }
}
