import { useEffect, useEffectEvent } from 'react';

import { useAppData } from '@/contexts/useAppData';
import { useClock } from '@/contexts/useClock';
import { useServices } from '@/contexts/useServices';
import { resolveProfile } from '@/domain/appData';
import { createContentContext } from '@/lib/contentContext';
import { logError } from '@/lib/logError';
import { planNotifications } from '@/lib/notificationPlan';

import { useErrorToast } from './useErrorToast';

/** Keeps the scheduled notifications consistent with the committed data and the clock. */
export function useNotificationSync(): void {
  const services = useServices();
  const { notifications, system } = services;
  const appData = useAppData();
  const clock = useClock();
  const showErrorToast = useErrorToast();
  const { notifyEnabled, notifyTime, notifyCriticalOnly, notifyProfileId, language } =
    appData.settings;
  const profile = resolveProfile(appData, notifyProfileId);

  const syncSchedule = useEffectEvent(() => {
    const context = createContentContext(services, language);
    const { t } = context;
    if (notifyEnabled) notifications.registerChannel(t('notification.daily')).catch(logError);

    const reportFailure = async (error: unknown) => {
      // iOS can reject scheduling without permission, which Settings already explains.
      if (await notifications.hasPermission()) showErrorToast(t('errors.schedule'), error);
    };
    notifications
      .replaceSchedule(planNotifications(appData, context))
      .catch(reportFailure)
      .catch(logError);
  });

  useEffect(() => {
    syncSchedule();
  }, [profile, notifyEnabled, notifyTime, notifyCriticalOnly, language, clock]);

  useEffect(() => system.subscribeToForeground(() => syncSchedule()), [system]);
}
