import { type AppData, resolveProfile } from '@/domain/appData';
import { calculateBiorhythm } from '@/domain/biorhythm';
import { addCalendarDays, clampDate, type IsoDate } from '@/domain/calendarDate';
import { findNextCriticalDate } from '@/domain/forecast';
import { getInstant } from '@/domain/timeZone';
import type { ScheduledNotification } from '@/services/notifications.service';

import type { ContentContext } from './contentContext';
import { describeValues, getCriticalDayName, joinParts } from './descriptions';

const NOTIFICATION_COUNT = 7;

function listNotificationDates(
  birthDate: IsoDate,
  startDate: IsoDate,
  isCriticalOnly: boolean,
): IsoDate[] {
  const dates = [];
  let date = clampDate(startDate, birthDate);
  while (dates.length < NOTIFICATION_COUNT) {
    if (isCriticalOnly) date = findNextCriticalDate(birthDate, date);
    dates.push(date);
    date = addCalendarDays(date, 1);
  }
  return dates;
}

/** The next seven notifications; none if notifications are off or no profile exists. */
export function planNotifications(
  appData: AppData,
  { now, today, timeZone, t }: ContentContext,
): ScheduledNotification[] {
  const { notifyEnabled, notifyTime, notifyCriticalOnly, notifyProfileId } = appData.settings;
  const profile = resolveProfile(appData, notifyProfileId);
  if (!notifyEnabled || !profile) return [];

  const isPendingToday = getInstant(today, notifyTime, timeZone) > now;
  const startDate = isPendingToday ? today : addCalendarDays(today, 1);
  return listNotificationDates(profile.birthDate, startDate, notifyCriticalOnly).map(
    (date, index) => {
      const biorhythm = calculateBiorhythm(profile.birthDate, date);
      const values = describeValues(t, biorhythm).join(' · ');
      const isLast = index === NOTIFICATION_COUNT - 1;
      return {
        id: `daily-${date}`,
        instant: getInstant(date, notifyTime, timeZone),
        title: joinParts([profile.name, getCriticalDayName(t, biorhythm.critical)], ' · '),
        body: isLast ? `${values}\n${t('notification.renewalHint')}` : values,
        profileId: profile.id,
      };
    },
  );
}
