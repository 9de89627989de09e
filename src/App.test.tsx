import { screen } from '@testing-library/react-native';

import { ALEX, SAM } from '@test/fixtures/profiles';
import {
  advanceTime,
  emitEvent,
  launchApp,
  openScreen,
  pressControl,
  renderApp,
} from '@test/helpers/app';
import { createEnvironment, rejectNextCall } from '@test/helpers/environment';

describe('start-up', () => {
  it('keeps the splash screen while the data loads', async () => {
    const { services } = await createEnvironment();
    services.repository.readAppData = () => new Promise(() => {});
    await renderApp(services);
    expect(services.system.hideSplashScreen).not.toHaveBeenCalled();
  });

  it('hides the splash screen once the data is loaded', async () => {
    const { services } = await launchApp();
    expect(services.system.hideSplashScreen).toHaveBeenCalledTimes(1);
  });
});

describe('after a failed read', () => {
  beforeEach(async () => {
    const { services } = await createEnvironment();
    rejectNextCall(services.repository, 'readAppData');
    await renderApp(services);
  });

  it('shows an error instead of the empty state', () => {
    expect(screen.getByText('Your data could not be opened')).toBeOnTheScreen();
    expect(screen.queryByText('No profiles yet')).toBeNull();
  });

  it('shows the stored profile on Retry', async () => {
    await pressControl('Retry');
    expect(screen.getByText('Alex')).toBeOnTheScreen();
  });
});

describe('after a render error', () => {
  beforeEach(async () => {
    const { services } = await createEnvironment();
    jest.spyOn(services.widgets, 'subscribeToTaps').mockImplementationOnce(() => {
      throw new Error('Forced failure');
    });
    await renderApp(services);
  });

  it('shows the recovery screen', () => {
    expect(screen.getByText('Something went wrong')).toBeOnTheScreen();
  });

  it('returns to Today on Retry', async () => {
    await pressControl('Retry');
    expect(screen.getByText('Alex')).toBeOnTheScreen();
  });
});

describe('clock', () => {
  const TWO_MINUTES_BEFORE_MIDNIGHT = '2027-01-12T22:58:00Z';

  it('shows the new day when resumed after midnight', async () => {
    const { device } = await launchApp({ now: TWO_MINUTES_BEFORE_MIDNIGHT });
    jest.setSystemTime(new Date('2027-01-12T23:02:00Z'));
    await emitEvent(device.foreground);
    expect(screen.getByText(/^Wednesday, 13 January/)).toBeOnTheScreen();
  });

  it('shows the new day when left open over midnight', async () => {
    await launchApp({ now: '2027-01-12T22:59:50Z' });
    await advanceTime(10_000);
    expect(screen.getByText(/^Wednesday, 13 January/)).toBeOnTheScreen();
  });

  it('shows the date of a new time zone without a restart', async () => {
    const { device } = await launchApp({ now: '2027-01-12T15:00:00Z' });
    device.timeZone = 'Pacific/Auckland';
    await emitEvent(device.foreground);
    expect(screen.getByText(/^Wednesday, 13 January/)).toBeOnTheScreen();
  });
});

describe.each(['notificationTaps', 'widgetTaps'])('%s', (emitterName) => {
  it('open Today for the tapped profile', async () => {
    const { device } = await openScreen('Settings', { profiles: [ALEX, SAM] });
    await emitEvent(device[emitterName], SAM.id);
    expect(screen.getByRole('heading', { name: 'Sam' })).toBeOnTheScreen();
  });

  it('keep the active profile if the tapped profile was deleted', async () => {
    const { device } = await launchApp();
    await emitEvent(device[emitterName], 'deleted-id');
    expect(screen.getByRole('heading', { name: 'Alex' })).toBeOnTheScreen();
  });
});
