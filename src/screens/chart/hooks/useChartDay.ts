import { useAppData } from '@/contexts/useAppData';
import { useClock } from '@/contexts/useClock';
import { findBiorhythm } from '@/domain/biorhythm';
import { addCalendarDays, type IsoDate } from '@/domain/calendarDate';
import { calculateMoonPhaseOnDate } from '@/domain/moon';
import { getVisibleRhythmKeys } from '@/domain/settings';

/** The values that the chart's settings enable for `day`, an offset from today. */
export function useChartDay(birthDate: IsoDate, day: number) {
  const { today, timeZone } = useClock();
  const { settings } = useAppData();
  const date = addCalendarDays(today, day);
  return {
    date,
    rhythmKeys: getVisibleRhythmKeys(settings),
    biorhythm: findBiorhythm(birthDate, date),
    moonPhase: settings.showLunarValues ? calculateMoonPhaseOnDate(date, timeZone) : null,
  };
}
