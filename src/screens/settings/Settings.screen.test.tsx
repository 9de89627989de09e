import { screen } from '@testing-library/react-native';
import { Uniwind } from 'uniwind';

import { emitEvent, openScreen, pressControl } from '@test/helpers/app';
import { rejectNextCall } from '@test/helpers/environment';

const openSettings = (options?) => openScreen('Settings', options);

it('shows the device time zone', async () => {
  await openSettings({ timeZone: 'America/New_York' });
  expect(screen.getByText('America/New York, from this phone')).toBeOnTheScreen();
});

it('applies a language at once', async () => {
  await openSettings();
  await pressControl(/^Language/);
  await pressControl('Deutsch', 'radio');
  expect(screen.getByText('Einstellungen')).toBeOnTheScreen();
});

it('follows a changed device language', async () => {
  const { device } = await openSettings();
  device.languageCode = 'de';
  await emitEvent(device.foreground);
  expect(screen.getByText('Einstellungen')).toBeOnTheScreen();
});

it('applies the dark appearance', async () => {
  await openSettings();
  await pressControl('Dark', 'tab');
  expect(Uniwind.currentTheme).toBe('dark');
});

it('stores the palette', async () => {
  const { services } = await openSettings();
  await pressControl('Forest', 'radio');
  expect((await services.repository.readAppData()).settings.paletteId).toBe(3);
});

it('restores a control and reports the error after a failed write', async () => {
  const { services } = await openSettings();
  rejectNextCall(services.repository, 'updateSettings');
  await pressControl('Moon line', 'switch');
  expect(screen.getByRole('switch', { name: 'Moon line' })).toBeChecked();
  expect(screen.getAllByText(/could not be saved/)[0]).toBeOnTheScreen();
});

it('shows the version in About', async () => {
  await openSettings();
  await pressControl('About Daywave');
  expect(screen.getByText('Version 1.2.3')).toBeOnTheScreen();
});

describe('notification permission', () => {
  it('is requested only on switch-on', async () => {
    const { services } = await openSettings();
    expect(services.notifications.requestPermission).not.toHaveBeenCalled();
    await pressControl('Daily notification', 'switch');
    expect(services.notifications.requestPermission).toHaveBeenCalledTimes(1);
  });

  it('is requested after the channel is registered', async () => {
    const { services } = await openSettings();
    const { registerChannel, requestPermission } = services.notifications;
    await pressControl('Daily notification', 'switch');
    expect(registerChannel.mock.invocationCallOrder[0]).toBeLessThan(
      requestPermission.mock.invocationCallOrder[0],
    );
  });

  it('leads to the system settings after a denial', async () => {
    const { services } = await openSettings({ hasNotificationPermission: false });
    await pressControl('Daily notification', 'switch');
    await pressControl('Open system settings');
    expect(services.notifications.openSystemSettings).toHaveBeenCalledTimes(1);
  });

  it('is shown as missing on the first foreground after its revocation', async () => {
    const { device } = await openSettings({ settings: { notifyEnabled: true } });
    device.hasNotificationPermission = false;
    await emitEvent(device.foreground);
    expect(screen.getByRole('switch', { name: 'Daily notification' })).not.toBeChecked();
    expect(screen.getByRole('alert')).toHaveTextContent(/not allowed to send notifications/);
  });
});
