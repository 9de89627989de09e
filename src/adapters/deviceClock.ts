import type { ClockService } from '@/services/clock.service';

export const deviceClock: ClockService = {
  getCurrentInstant: () => new Date(),
  // Only a new Intl.DateTimeFormat sees a changed device time zone.
  getTimeZone: () => new Intl.DateTimeFormat().resolvedOptions().timeZone,
};
