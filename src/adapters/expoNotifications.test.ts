import * as Notifications from 'expo-notifications';

import { createExpoNotifications } from './expoNotifications';

const mockPendingRequests = new Map();

// The library's scheduling functions run unchanged, above a fake of their native module.
jest.mock('expo-notifications/build/NotificationScheduler', () => ({
  scheduleNotificationAsync: async (identifier, content, trigger) =>
    mockPendingRequests.set(identifier, { content, trigger }),
  cancelAllScheduledNotificationsAsync: async () => mockPendingRequests.clear(),
}));
jest.mock('expo-notifications', () => ({
  ...jest.requireActual('expo-notifications/build/scheduleNotificationAsync'),
  ...jest.requireActual('expo-notifications/build/cancelAllScheduledNotificationsAsync'),
  ...jest.requireActual('expo-notifications/build/Notifications.types'),
  ...jest.requireActual('expo-notifications/build/NotificationChannelManager.types'),
  setNotificationHandler: jest.fn(),
  requestPermissionsAsync: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  getLastNotificationResponse: jest.fn(() => null),
  clearLastNotificationResponse: jest.fn(),
  addNotificationResponseReceivedListener: jest.fn(() => ({ remove: () => {} })),
}));

const createNotification = (id) => ({
  id,
  instant: new Date('2027-01-13T07:00:00Z'),
  title: 'Alex',
  body: 'Values',
  profileId: 'alex',
});
const TAP_RESPONSE = { notification: { request: { content: { data: { profileId: 'alex' } } } } };

let service;

beforeEach(() => {
  mockPendingRequests.clear();
  service = createExpoNotifications();
});

it('schedules a date trigger on the daily channel', async () => {
  await service.replaceSchedule([createNotification('first')]);
  expect(mockPendingRequests.get('first')).toEqual({
    content: { title: 'Alex', body: 'Values', data: { profileId: 'alex' } },
    trigger: { type: 'date', timestamp: 1_799_823_600_000, channelId: 'daily' },
  });
});

it('registers the channel that it schedules on', async () => {
  await service.registerChannel('Tägliche Mitteilung');
  expect(Notifications.setNotificationChannelAsync).toHaveBeenCalledWith(
    'daily',
    expect.objectContaining({ name: 'Tägliche Mitteilung' }),
  );
});

it('keeps only the last of several overlapping schedules', async () => {
  await Promise.all([
    service.replaceSchedule(['a', 'b', 'c'].map(createNotification)),
    service.replaceSchedule([createNotification('last')]),
  ]);
  expect([...mockPendingRequests.keys()]).toEqual(['last']);
});

it('extends the schedule without cancelling or duplicating', async () => {
  await service.replaceSchedule(['today', 'tomorrow'].map(createNotification));
  await service.extendSchedule(['tomorrow', 'later'].map(createNotification));
  expect([...mockPendingRequests.keys()]).toEqual(['today', 'tomorrow', 'later']);
});

it('reports a denied permission request', async () => {
  Notifications.requestPermissionsAsync.mockResolvedValue({ status: 'denied', granted: false });
  expect(await service.requestPermission()).toBe(false);
});

it('emits and clears the tap that launched the app', () => {
  const listener = jest.fn();
  Notifications.getLastNotificationResponse.mockReturnValueOnce(TAP_RESPONSE);
  service.subscribeToTaps(listener);
  expect(listener).toHaveBeenCalledWith('alex');
  expect(Notifications.clearLastNotificationResponse).toHaveBeenCalled();
});

it('emits a tap while the app is running', () => {
  const listener = jest.fn();
  service.subscribeToTaps(listener);
  const [emitResponse] = Notifications.addNotificationResponseReceivedListener.mock.lastCall;
  emitResponse(TAP_RESPONSE);
  expect(listener.mock.calls).toEqual([['alex']]);
});
