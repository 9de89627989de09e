import { useTranslation } from 'react-i18next';

import { useClock } from '@/contexts/useClock';
import { useFormatter } from '@/contexts/useFormatter';
import { addCalendarDays } from '@/domain/calendarDate';
import type { DateSelection } from '@/hooks/useSelectedDate';
import { describeRelativeDate, joinParts } from '@/lib/descriptions';

import { Stepper } from '../Stepper';

/** `detail` follows the relative date in the caption. */
export function DayStepper({
  selection,
  detail,
}: {
  selection: DateSelection;
  detail?: string | null;
}) {
  const { date, minimumDate, maximumDate, selectDate } = selection;
  const { t } = useTranslation();
  const { today } = useClock();
  const { formatWeekdayDate } = useFormatter();

  return (
    <Stepper
      title={formatWeekdayDate(date)}
      caption={joinParts([describeRelativeDate(t, date, today), detail], ' · ')}
      previousLabel={t('dates.previousDay')}
      nextLabel={t('dates.nextDay')}
      isFirst={date <= minimumDate}
      isLast={date >= maximumDate}
      onStep={(direction) => selectDate(addCalendarDays(date, direction))}
    />
  );
}
