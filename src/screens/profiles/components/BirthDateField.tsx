import { TextField } from 'heroui-native/text-field';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { type TextInput, View } from 'react-native';

import { FormError, FormInput, FormLabel } from '@/components/FormInput';
import { Caption } from '@/components/Text';
import { useFormatter } from '@/contexts/useFormatter';
import type { IsoDate } from '@/domain/calendarDate';
import type { BirthDateError, DateFieldKey, DateFields } from '@/domain/profile';

interface BirthDateFieldProps {
  fields: DateFields;
  validDate: IsoDate | null;
  error: BirthDateError | null;
  onChange: (changes: Partial<DateFields>) => void;
}

const SHORT_FIELD_LENGTH = 2;

export function BirthDateField({ fields, validDate, error, onChange }: BirthDateFieldProps) {
  const { t } = useTranslation();
  const { dateFieldOrder, formatFullDate } = useFormatter();
  const inputRefs = useRef<(TextInput | null)[]>([]);

  const changeField = (key: DateFieldKey, text: string) => {
    onChange({ [key]: text });
    const isFilled = text.length === SHORT_FIELD_LENGTH && fields[key].length < text.length;
    if (isFilled) inputRefs.current[dateFieldOrder.indexOf(key) + 1]?.focus();
  };

  return (
    <TextField>
      <FormLabel label={t('editor.birthDate')} />
      <View className="flex-row gap-2">
        {dateFieldOrder.map((key, index) => (
          <View key={key} className="gap-1" style={{ flex: key === 'year' ? 1.35 : 1 }}>
            <Caption aria-hidden className="pl-1.5 text-xs">
              {t(`editor.dateFields.${key}`)}
            </Caption>
            <FormInput
              ref={(input) => {
                inputRefs.current[index] = input;
              }}
              label={t(`editor.dateFields.${key}`)}
              placeholder={t(`editor.datePlaceholders.${key}`)}
              value={fields[key]}
              onChangeText={(text) => changeField(key, text)}
              isInvalid={error !== null}
              inputMode="numeric"
              selectTextOnFocus={fields[key] !== ''}
            />
          </View>
        ))}
      </View>
      <FormError message={error && t(`profileErrors.${error}`)} />
      {validDate && <Caption className="px-1.5">{formatFullDate(validDate)}</Caption>}
    </TextField>
  );
}
