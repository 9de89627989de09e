import { useNavigation } from '@react-navigation/native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ChipButton } from '@/components/ChipButton';
import { ContentCard } from '@/components/ContentCard';
import { DayStepper } from '@/components/dates/DayStepper';
import { DayChips } from '@/components/rhythms/DayChips';
import { PrimaryStatistics } from '@/components/rhythms/PrimaryStatistics';
import { Caption } from '@/components/Text';
import { useClock } from '@/contexts/useClock';
import { addCalendarDays, countDays, type IsoDate } from '@/domain/calendarDate';
import { isPrimaryKey } from '@/domain/rhythms';
import type { DateSelection } from '@/hooks/useSelectedDate';
import { FIRST_DAY, LAST_DAY } from '@/lib/charts/viewport';
import { describeValue } from '@/lib/descriptions';

import { useChartDay } from '../hooks/useChartDay';

interface DayPanelProps {
  birthDate: IsoDate;
  day: number;
  onSelectDay: (day: number) => void;
}

export function DayPanel({ birthDate, day, onSelectDay }: DayPanelProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { today } = useClock();
  const { date, rhythmKeys, biorhythm, moonPhase } = useChartDay(birthDate, day);

  const selection: DateSelection = {
    date,
    minimumDate: addCalendarDays(today, FIRST_DAY),
    maximumDate: addCalendarDays(today, LAST_DAY),
    selectDate: (nextDate) => onSelectDay(countDays(today, nextDate)),
  };

  return (
    <ContentCard className="gap-2.5 p-3">
      <DayStepper
        selection={selection}
        detail={biorhythm && describeValue(t, 'average', biorhythm.average)}
      />
      {biorhythm ? (
        <PrimaryStatistics biorhythm={biorhythm} rhythmKeys={rhythmKeys.filter(isPrimaryKey)} />
      ) : (
        <Caption className="py-6 text-center">{t('dates.beforeBirth')}</Caption>
      )}
      {rhythmKeys.length === 0 && <Caption className="text-center">{t('chart.allHidden')}</Caption>}
      <View className="flex-row flex-wrap items-center justify-center gap-x-2 gap-y-1">
        <DayChips
          biorhythm={biorhythm}
          rhythmKeys={rhythmKeys.filter((key) => !isPrimaryKey(key))}
          moonPhase={moonPhase}
        />
        {biorhythm && (
          <ChipButton
            label={t('analysis.title')}
            icon={ChevronRight}
            onPress={() => navigation.navigate('Analysis', { date })}
          />
        )}
      </View>
    </ContentCard>
  );
}
