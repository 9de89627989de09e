import { useState } from 'react';

import { useClock } from '@/contexts/useClock';
import { clampDate, type IsoDate, MAXIMUM_DATE } from '@/domain/calendarDate';

export interface DateSelection {
  date: IsoDate;
  minimumDate: IsoDate;
  maximumDate: IsoDate;
  selectDate: (date: IsoDate) => void;
}

/** A selected date from `minimumDate` on. While it is today, it follows the clock. */
export function useSelectedDate(minimumDate: IsoDate, initialDate?: IsoDate): DateSelection {
  const { today } = useClock();
  const [explicitDate, setExplicitDate] = useState(initialDate);
  return {
    date: clampDate(explicitDate ?? today, minimumDate),
    minimumDate,
    maximumDate: MAXIMUM_DATE,
    selectDate: (date) => setExplicitDate(date === today ? undefined : date),
  };
}
