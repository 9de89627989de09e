import type { IsoDate } from '@/domain/calendarDate';

export interface ForecastProps {
  birthDate: IsoDate;
  startDate: IsoDate;
  onSelectDate: (date: IsoDate) => void;
}
