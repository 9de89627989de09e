import { TextField } from 'heroui-native/text-field';
import { useTranslation } from 'react-i18next';
import { Platform, View } from 'react-native';

import { FormError, FormInput, FormLabel } from '@/components/FormInput';
import { SegmentedControl } from '@/components/SegmentedControl';
import { useFormatter } from '@/contexts/useFormatter';
import { MAXIMUM_DEGREES, type Sign } from '@/domain/coordinates';

import type { CoordinateDraft } from '../hooks/useCoordinateDraft';

const SIGNS: Sign[] = [1, -1];

const AXES = {
  latitude: { positive: 'north', negative: 'south', exampleDegrees: 52.52 },
  longitude: { positive: 'east', negative: 'west', exampleDegrees: 13.4 },
} as const;

export function CoordinateField({ draft }: { draft: CoordinateDraft }) {
  const { t } = useTranslation();
  const { formatNumber } = useFormatter();
  const { axis, text, sign, error, changeText, changeSign } = draft;
  const { positive, negative, exampleDegrees } = AXES[axis];
  const label = t(`location.axes.${axis}`);
  const example = formatNumber(exampleDegrees);
  const getDirection = (value: Sign) => (value > 0 ? positive : negative);

  return (
    <TextField>
      <FormLabel label={label} />
      <View className="flex-row items-center gap-2">
        <View className="flex-1">
          <FormInput
            label={label}
            placeholder={t('location.example', { example })}
            value={text}
            onChangeText={changeText}
            isInvalid={error !== null}
            keyboardType={Platform.OS === 'ios' ? 'numbers-and-punctuation' : 'numeric'}
          />
        </View>
        <SegmentedControl
          label={t(`location.hemispheres.${axis}`)}
          values={SIGNS}
          selectedValue={sign}
          onSelect={changeSign}
          getLabel={(value) => t(`compass.${getDirection(value)}.letter`)}
          getSpokenLabel={(value) => t(`compass.${getDirection(value)}.name`)}
        />
      </View>
      <FormError
        message={
          error && t(`coordinateErrors.${error}`, { example, maximum: MAXIMUM_DEGREES[axis] })
        }
      />
    </TextField>
  );
}
