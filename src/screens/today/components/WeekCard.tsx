import { useNavigation } from '@react-navigation/native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { LineChart } from '@/components/charts/LineChart';
import { ContentCard } from '@/components/ContentCard';
import { Caption, Title } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { useClock } from '@/contexts/useClock';
import { useFormatter } from '@/contexts/useFormatter';
import { useTheme } from '@/contexts/useTheme';
import { calculateBiorhythm } from '@/domain/biorhythm';
import { addCalendarDays, clampDate, countDays, type IsoDate } from '@/domain/calendarDate';
import { findNextCriticalDate } from '@/domain/forecast';
import { PRIMARY_KEYS } from '@/domain/rhythms';
import { createRhythmCurve } from '@/lib/charts/curve';
import { describeValues, joinParts } from '@/lib/descriptions';

const WEEK = { startDay: 0, spanDays: 7 };

export function WeekCard({ birthDate }: { birthDate: IsoDate }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { today } = useClock();
  const { formatWeekday, formatWeekdayDate, formatShortWeekdayDate } = useFormatter();
  const { colors, seriesColors } = useTheme();

  const todayIndex = countDays(birthDate, today);
  const nextCriticalDate = findNextCriticalDate(birthDate, addCalendarDays(today, 1));
  const lastDate = clampDate(addCalendarDays(today, WEEK.spanDays - 1), birthDate);
  const lastValues = joinParts(describeValues(t, calculateBiorhythm(birthDate, lastDate)));

  return (
    <ContentCard>
      <Touchable onPress={() => navigation.navigate('Chart')} className="gap-3">
        <View className="flex-row items-center gap-3">
          <View className="flex-1">
            <Title>{t('today.nextWeek')}</Title>
            <Caption>
              {t('today.nextCriticalDay', { date: formatShortWeekdayDate(nextCriticalDate) })}
            </Caption>
          </View>
          <ChevronRight size={22} color={colors.foreground} />
        </View>
        <LineChart
          height={112}
          viewport={WEEK}
          series={PRIMARY_KEYS.map((key) => ({
            key,
            curve: createRhythmCurve(key, todayIndex, WEEK),
            color: seriesColors[key],
          }))}
          tickCount={WEEK.spanDays}
          getTickLabel={(day) => formatWeekday(addCalendarDays(today, day))}
          spokenSummary={t('today.weekSummary', {
            date: formatWeekdayDate(lastDate),
            values: lastValues,
          })}
        />
      </Touchable>
    </ContentCard>
  );
}
