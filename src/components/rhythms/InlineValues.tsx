import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { Biorhythm } from '@/domain/biorhythm';
import { PRIMARY_KEYS } from '@/domain/rhythms';
import { describeValue } from '@/lib/descriptions';
import { formatValue } from '@/lib/numberFormat';

import { Text } from '../Text';
import { SeriesIcon } from './SeriesIcon';

/** The primary values, each after its icon. */
export function InlineValues({
  biorhythm,
  isCompact = false,
}: {
  biorhythm: Biorhythm;
  isCompact?: boolean;
}) {
  const { t } = useTranslation();
  return (
    <View className="shrink flex-row flex-wrap gap-x-2 gap-y-1">
      {PRIMARY_KEYS.map((key) => (
        <View
          key={key}
          className={`flex-row items-center ${isCompact ? 'gap-0.5' : 'min-w-13 gap-1'}`}
        >
          <SeriesIcon seriesKey={key} size={isCompact ? 12 : 14} />
          <Text
            aria-label={describeValue(t, key, biorhythm.values[key])}
            className={`font-medium tabular-nums ${isCompact ? 'text-xs' : 'text-sm'}`}
          >
            {formatValue(biorhythm.values[key])}
          </Text>
        </View>
      ))}
    </View>
  );
}
