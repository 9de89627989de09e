import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useServices } from '@/contexts/useServices';
import { useErrorToast } from '@/hooks/useErrorToast';
import { useSettings } from '@/hooks/useSettings';
import { logError } from '@/lib/logError';

/** The notification switch, which is on only if the setting is on and permission is granted. */
export function useNotificationSwitch() {
  const { t } = useTranslation();
  const { notifications, system } = useServices();
  const { settings, changeSettings } = useSettings();
  const showErrorToast = useErrorToast();
  const [hasPermission, setHasPermission] = useState(true);
  const [wasRequestDenied, setWasRequestDenied] = useState(false);

  useEffect(() => {
    const checkPermission = () => {
      notifications.hasPermission().then(setHasPermission, logError);
    };
    checkPermission();
    return system.subscribeToForeground(checkPermission);
  }, [notifications, system]);

  const enableNotifications = async () => {
    await notifications.registerChannel(t('notification.daily'));
    const isGranted = await notifications.requestPermission();
    setHasPermission(isGranted);
    setWasRequestDenied(!isGranted);
    changeSettings({ notifyEnabled: isGranted });
  };

  const setIsOn = (isOn: boolean) => {
    if (isOn)
      enableNotifications().catch((error: unknown) => showErrorToast(t('errors.write'), error));
    else changeSettings({ notifyEnabled: false });
  };

  return {
    isOn: settings.notifyEnabled && hasPermission,
    isBlocked: !hasPermission && (settings.notifyEnabled || wasRequestDenied),
    setIsOn,
  };
}
