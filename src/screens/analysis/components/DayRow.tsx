import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { InlineValues } from '@/components/rhythms/InlineValues';
import { Caption, Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { useClock } from '@/contexts/useClock';
import { useFormatter } from '@/contexts/useFormatter';
import type { Biorhythm } from '@/domain/biorhythm';
import { describeRelativeDate, getCriticalDayName } from '@/lib/descriptions';

/** A date with its primary values. Double and triple critical days are named. */
export function DayRow({ biorhythm, onPress }: { biorhythm: Biorhythm; onPress: () => void }) {
  const { t } = useTranslation();
  const { today } = useClock();
  const { formatShortWeekdayDate } = useFormatter();
  const { date, critical } = biorhythm;

  return (
    <Touchable onPress={onPress} className="gap-1 rounded-2xl bg-surface-secondary px-3 py-2.5">
      <View className="flex-row flex-wrap items-baseline justify-between gap-x-3">
        <Text className="font-medium">{formatShortWeekdayDate(date)}</Text>
        <Caption>{describeRelativeDate(t, date, today)}</Caption>
      </View>
      <View className="flex-row flex-wrap items-center justify-between gap-x-3 gap-y-1">
        <InlineValues biorhythm={biorhythm} />
        {critical.length > 1 && (
          <Text className="font-medium text-xs text-warning-soft-foreground">
            {getCriticalDayName(t, critical)}
          </Text>
        )}
      </View>
    </Touchable>
  );
}
