import { millisecondsInMinute } from 'date-fns/constants';
import { createContext, type PropsWithChildren, useEffect, useMemo, useState } from 'react';

import type { IsoDate } from '@/domain/calendarDate';
import { getWallClock } from '@/domain/timeZone';
import type { ClockService } from '@/services/clock.service';

import { useRequiredContext } from './useRequiredContext';
import { useServices } from './useServices';

interface Clock {
  today: IsoDate;
  timeZone: string;
}

const ClockContext = createContext<Clock | null>(null);
const InstantContext = createContext<Date | null>(null);

function readClock(clock: ClockService) {
  return { now: clock.getCurrentInstant(), timeZone: clock.getTimeZone() };
}

/** Reads the clock at each full minute and on each return to the foreground. */
export function ClockProvider({ children }: PropsWithChildren) {
  const { clock, system } = useServices();
  const [reading, setReading] = useState(() => readClock(clock));

  useEffect(() => {
    const updateReading = () => setReading(readClock(clock));
    const delay = millisecondsInMinute - (reading.now.getTime() % millisecondsInMinute);
    const timeoutId = setTimeout(updateReading, delay);
    const unsubscribe = system.subscribeToForeground(updateReading);
    return () => {
      clearTimeout(timeoutId);
      unsubscribe();
    };
  }, [clock, system, reading]);

  const { now, timeZone } = reading;
  const today = useMemo(() => getWallClock(now, timeZone).date, [now, timeZone]);
  const value = useMemo(() => ({ today, timeZone }), [today, timeZone]);
  return (
    <ClockContext value={value}>
      <InstantContext value={now}>{children}</InstantContext>
    </ClockContext>
  );
}

/** Changes at midnight and with the device time zone. */
export function useClock(): Clock {
  return useRequiredContext(ClockContext, 'ClockContext');
}

/** Changes every minute. */
export function useCurrentInstant(): Date {
  return useRequiredContext(InstantContext, 'InstantContext');
}
