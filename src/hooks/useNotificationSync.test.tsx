import { screen } from '@testing-library/react-native';

import { ALEX, SAM } from '@test/fixtures/profiles';
import { emitEvent, enterText, openScreen, pressControl } from '@test/helpers/app';
import { rejectNextCall } from '@test/helpers/environment';

let services;
let device;

async function activateSam() {
  await pressControl('Back');
  await pressControl(/^Switch profile/);
  await pressControl(/Sam/, 'radio');
}

beforeEach(async () => {
  ({ services, device } = await openScreen('Settings', { profiles: [ALEX, SAM] }));
  await pressControl('Daily notification', 'switch');
});

it('schedules seven notifications on switch-on', () => {
  expect(device.scheduledNotifications).toHaveLength(7);
});

it('leaves none after switch-off', async () => {
  await pressControl('Daily notification', 'switch');
  expect(device.scheduledNotifications).toEqual([]);
});

it('reschedules for a new time', async () => {
  await pressControl(/^Time/);
  await enterText('Picker', '20:15');
  expect(device.scheduledNotifications[0].instant).toEqual(new Date('2027-01-12T19:15:00Z'));
});

it('reschedules for a new language', async () => {
  await pressControl(/^Language/);
  await pressControl('Deutsch', 'radio');
  expect(device.scheduledNotifications[0].body).toBe(
    'Körperlich −14 · Emotional −97 · Geistig +95',
  );
});

it('reschedules for a new time zone', async () => {
  device.timeZone = 'America/New_York';
  await emitEvent(device.foreground);
  expect(device.scheduledNotifications[0].instant).toEqual(new Date('2027-01-12T13:00:00Z'));
});

it('reschedules on every foreground', async () => {
  device.scheduledNotifications = [];
  await emitEvent(device.foreground);
  expect(device.scheduledNotifications).toHaveLength(7);
});

it('follows the active profile by default', async () => {
  await activateSam();
  expect(device.scheduledNotifications[0].profileId).toBe('sam');
});

it('keeps a fixed profile when the active profile changes', async () => {
  await pressControl(/^Profile/);
  await pressControl(/Alex/, 'radio');
  await activateSam();
  expect(device.scheduledNotifications[0].profileId).toBe('alex');
});

it('saves a setting even if scheduling fails', async () => {
  rejectNextCall(services.notifications, 'replaceSchedule');
  await pressControl('Critical days only', 'switch');
  expect(screen.getByRole('switch', { name: 'Critical days only' })).toBeChecked();
});
