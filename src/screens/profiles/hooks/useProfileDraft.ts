import { useState } from 'react';

import { useClock } from '@/contexts/useClock';
import {
  type DateFields,
  parseBirthDate,
  type Profile,
  type ProfileFields,
  splitIntoDateFields,
  validateName,
} from '@/domain/profile';

type ProfileDraft = Omit<ProfileFields, 'birthDate'> & DateFields;

function createDraft(profile: Profile | null): ProfileDraft {
  if (!profile) return { name: '', day: '', month: '', year: '', birthTime: null, color: null };
  const { name, birthDate, birthTime, color } = profile;
  return { name, ...splitIntoDateFields(birthDate), birthTime, color };
}

export function useProfileDraft(profile: Profile | null) {
  const { today } = useClock();
  const [draft, setDraft] = useState(() => createDraft(profile));
  const [areErrorsShown, setAreErrorsShown] = useState(false);
  const name = validateName(draft.name);
  const birthDate = parseBirthDate(draft, today);

  /** Returns the validated fields. If they are invalid, shows the errors and returns null. */
  const submitDraft = (): ProfileFields | null => {
    setAreErrorsShown(true);
    if (!name.ok || !birthDate.ok) return null;
    return {
      name: name.value,
      birthDate: birthDate.value,
      birthTime: draft.birthTime,
      color: draft.color,
    };
  };

  return {
    draft,
    hasChanges: JSON.stringify(draft) !== JSON.stringify(createDraft(profile)),
    validBirthDate: birthDate.ok ? birthDate.value : null,
    nameError: areErrorsShown && !name.ok ? name.error : null,
    birthDateError: areErrorsShown && !birthDate.ok ? birthDate.error : null,
    changeDraft: (changes: Partial<ProfileDraft>) =>
      setDraft((current) => ({ ...current, ...changes })),
    submitDraft,
  };
}
