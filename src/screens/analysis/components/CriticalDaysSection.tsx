import { useTranslation } from 'react-i18next';

import { ListSection } from '@/components/list/ListSection';
import { calculateBiorhythm } from '@/domain/biorhythm';
import { findNextCriticalDates } from '@/domain/forecast';
import { PRIMARY_KEYS } from '@/domain/rhythms';

import { DayRow } from './DayRow';
import type { ForecastProps } from './forecastProps';
import { RhythmBlock } from './RhythmBlock';

const CRITICAL_DAY_COUNT = 3;

export function CriticalDaysSection({ birthDate, startDate, onSelectDate }: ForecastProps) {
  const { t } = useTranslation();
  return (
    <ListSection caption={t('analysis.criticalDays')}>
      {PRIMARY_KEYS.map((key) => (
        <RhythmBlock key={key} rhythmKey={key}>
          {findNextCriticalDates(birthDate, startDate, key, CRITICAL_DAY_COUNT).map((date) => (
            <DayRow
              key={date}
              biorhythm={calculateBiorhythm(birthDate, date)}
              onPress={() => onSelectDate(date)}
            />
          ))}
        </RhythmBlock>
      ))}
    </ListSection>
  );
}
