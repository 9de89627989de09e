import { TextInput } from 'react-native';

import { createMemoryRepository } from './memoryRepository';

function createEmitter() {
  const listeners = new Set();
  return {
    emit: (payload?) => [...listeners].forEach((listener) => listener(payload)),
    subscribe: (listener) => {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
}

/** Entering text confirms it as the selected value. */
function FakeDateTimeDialog({ value, dateRange, onConfirm, onClose }) {
  const confirmValue = (text) => {
    onConfirm(text);
    onClose();
  };
  const placeholder = dateRange && `${dateRange.minimumDate} to ${dateRange.maximumDate}`;
  return (
    <TextInput
      aria-label="Picker"
      value={value}
      placeholder={placeholder}
      onChangeText={confirmValue}
    />
  );
}

/** Services on a fake `device`, whose state and events a test controls. */
export function createFakeServices(deviceState = {}) {
  const device = {
    timeZone: 'Europe/Berlin',
    languageCode: 'en',
    regionCode: 'GB',
    hasNotificationPermission: true,
    scheduledNotifications: [],
    foreground: createEmitter(),
    screenReader: createEmitter(),
    notificationTaps: createEmitter(),
    widgetTaps: createEmitter(),
    ...deviceState,
  };
  let uuidCount = 0;

  const services = {
    repository: createMemoryRepository(),
    clock: { getCurrentInstant: () => new Date(), getTimeZone: () => device.timeZone },
    locale: {
      getDeviceLocale: () => ({
        languageCodes: [device.languageCode],
        regionCode: device.regionCode,
        uses24HourClock: device.regionCode !== 'US',
        firstWeekdayIndex: device.regionCode === 'US' ? 0 : 1,
      }),
    },
    notifications: {
      registerChannel: jest.fn(async () => {}),
      requestPermission: jest.fn(async () => device.hasNotificationPermission),
      hasPermission: async () => device.hasNotificationPermission,
      openSystemSettings: jest.fn(async () => {}),
      replaceSchedule: jest.fn(async (notifications) => {
        device.scheduledNotifications = notifications;
      }),
      extendSchedule: jest.fn(async () => {}),
      subscribeToTaps: device.notificationTaps.subscribe,
    },
    widgets: {
      updateWidgets: jest.fn(async () => {}),
      subscribeToTaps: device.widgetTaps.subscribe,
    },
    files: { shareJsonFile: jest.fn(async () => {}), pickFile: jest.fn(async () => null) },
    system: {
      appVersion: '1.2.3',
      createUuid: () => `uuid-${++uuidCount}`,
      getFontScale: () => 1,
      hideSplashScreen: jest.fn(),
      subscribeToForeground: device.foreground.subscribe,
      subscribeToScreenReader: device.screenReader.subscribe,
    },
    DateTimeDialog: FakeDateTimeDialog,
  };

  return { services, device };
}
