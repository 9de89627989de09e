import CircleAlert from 'lucide-react-native/icons/circle-alert';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useTheme } from '@/contexts/useTheme';
import type { Biorhythm } from '@/domain/biorhythm';
import type { MoonPhase } from '@/domain/moon';
import type { RhythmKey } from '@/domain/rhythms';
import { describeCriticalDay, describeMoonPhase, describeValue } from '@/lib/descriptions';

import { StatusChip } from '../StatusChip';
import { SeriesIcon } from './SeriesIcon';

interface DayChipsProps {
  /** Null before the birth date. */
  biorhythm: Biorhythm | null;
  rhythmKeys: readonly RhythmKey[];
  /** Null if lunar values are off. */
  moonPhase: MoonPhase | null;
}

/** The critical-day flag, the values of `rhythmKeys` and the lunar value. */
export function DayChips({ biorhythm, rhythmKeys, moonPhase }: DayChipsProps) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const criticalLabel = biorhythm && describeCriticalDay(t, biorhythm.critical);
  if (!criticalLabel && rhythmKeys.length === 0 && !moonPhase) return null;

  return (
    <View className="max-w-full flex-row flex-wrap justify-center gap-2">
      {criticalLabel && (
        <StatusChip
          color="warning"
          label={criticalLabel}
          prefix={<CircleAlert size={14} color={colors.warning} />}
        />
      )}
      {biorhythm &&
        rhythmKeys.map((key) => (
          <StatusChip
            key={key}
            label={describeValue(t, key, biorhythm.values[key])}
            prefix={<SeriesIcon seriesKey={key} size={14} />}
          />
        ))}
      {moonPhase && (
        <StatusChip
          label={describeMoonPhase(t, moonPhase)}
          prefix={<SeriesIcon seriesKey="moon" size={14} />}
        />
      )}
    </View>
  );
}
