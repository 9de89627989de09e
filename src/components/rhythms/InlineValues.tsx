import { View } from 'react-native';

import type { Biorhythm } from '@/domain/biorhythm';
import { PRIMARY_KEYS } from '@/domain/rhythms';
import { formatValue } from '@/lib/numberFormat';

import { Text } from '../Text';
import { SeriesIcon } from './SeriesIcon';

/** The primary values, each after its icon. The enclosing control provides the spoken label. */
export function InlineValues({
  biorhythm,
  isCompact = false,
}: {
  biorhythm: Biorhythm;
  isCompact?: boolean;
}) {
  return (
    <View className="shrink flex-row flex-wrap gap-x-2 gap-y-1">
      {PRIMARY_KEYS.map((key) => (
        <View
          key={key}
          className={`flex-row items-center ${isCompact ? 'gap-0.5' : 'min-w-13 gap-1'}`}
        >
          <SeriesIcon seriesKey={key} size={isCompact ? 12 : 14} />
          <Text className={`font-medium tabular-nums ${isCompact ? 'text-xs' : 'text-sm'}`}>
            {formatValue(biorhythm.values[key])}
          </Text>
        </View>
      ))}
    </View>
  );
}
