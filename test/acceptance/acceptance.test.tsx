import { screen } from '@testing-library/react-native';

import { createWidgetService } from '@/widgets/widgetService';
import { ALEX, createProfile, SAM } from '@test/fixtures/profiles';
import {
  addProfile,
  advanceTime,
  deleteProfile,
  launchApp,
  openProfileList,
  openScreen,
  pressControl,
  renderApp,
  restartApp,
  saveCoordinates,
} from '@test/helpers/app';
import {
  ANIMATION_MILLISECONDS,
  openChart,
  panChart,
  pinchChart,
  tapChartDay,
} from '@test/helpers/chart';
import { createEnvironment } from '@test/helpers/environment';
import { COMPACT_WIDGET, getDrawnTexts, setHomeScreenWidgets } from '@test/helpers/widgets';

async function setLocationInSettings(latitude, longitude) {
  await openScreen('Settings', { now: '2027-06-21T10:00:00Z' });
  await pressControl(/^Location/);
  await saveCoordinates(latitude, longitude);
  await pressControl('Back');
}

describe('1. Empty start', () => {
  it('shows "No profiles yet" and no chart', async () => {
    await launchApp({ profiles: [] });
    expect(screen.getByText('No profiles yet')).toBeOnTheScreen();
    expect(screen.queryByLabelText(/chart/i)).toBeNull();
  });
});

describe('2. First profile', () => {
  it('shows the physical value of day 23 as a critical "0"', async () => {
    await launchApp({ profiles: [], now: '2000-01-24T12:00:00Z' });
    await addProfile('Test', '2000-01-01');
    expect(screen.getByLabelText('Physical 0, Rising')).toHaveTextContent('0Physical');
    expect(screen.getByText('Critical day: physical')).toBeOnTheScreen();
  });
});

describe('3. Birth-date validation', () => {
  it('blocks saving a birth date after today', async () => {
    const { services } = await launchApp({ profiles: [] });
    await addProfile('Test', '2027-01-13');
    expect(screen.getByRole('alert')).toHaveTextContent('The birth date can’t be after today.');
    expect((await services.repository.readAppData()).profiles).toEqual([]);
  });
});

describe('4. Chart range', () => {
  it('stops panning 30 days before today', async () => {
    await openChart();
    await panChart(5000);
    expect(screen.getByText('13 Dec – 11 Jan 2027')).toBeOnTheScreen();
  });

  it('stops panning 269 days after today', async () => {
    await openChart();
    await panChart(-5000);
    expect(screen.getByText('9 Sep – 8 Oct 2027')).toBeOnTheScreen();
  });

  it.each([
    [100, '14 days'],
    [0.5, '60 days'],
    [0.01, '300 days'],
  ])('after a pinch to scale %d shows %s', async (scale, expected) => {
    await openChart();
    await pinchChart(scale);
    expect(screen.getByText(expected)).toBeOnTheScreen();
  });
});

describe('5. Day selection and return', () => {
  it('shows the tapped day in the panel', async () => {
    await openChart();
    await tapChartDay(10);
    expect(screen.getByText('Friday, 22 January')).toBeOnTheScreen();
    expect(screen.getByLabelText('Physical −52, Rising')).toBeOnTheScreen();
  });

  it('returns the view and the selection to today after 10 idle seconds', async () => {
    await openChart();
    await tapChartDay(10);
    await panChart(-500);
    await advanceTime(10_000 + ANIMATION_MILLISECONDS);
    expect(screen.getByText('Tuesday, 12 January')).toBeOnTheScreen();
    expect(screen.getByText('7 Jan – 5 Feb 2027')).toBeOnTheScreen();
  });
});

describe('6. Moon line toggle', () => {
  async function hideMoonLine() {
    const environment = await openChart();
    await pressControl('Chart options');
    await pressControl('Moon line', 'switch');
    await pressControl('Close');
    return environment;
  }

  it('shows the moon line by default', async () => {
    await openChart();
    expect(screen.getByTestId('curve-moon')).toBeOnTheScreen();
  });

  it('removes the moon line and keeps the rhythm curves', async () => {
    await hideMoonLine();
    expect(screen.getAllByTestId(/^curve-/).map((curve) => curve.props.testID)).toEqual([
      'curve-intellectual',
      'curve-emotional',
      'curve-physical',
    ]);
  });

  it('keeps the setting after a restart', async () => {
    const { services } = await hideMoonLine();
    await restartApp(services);
    await pressControl('Chart');
    await pressControl('Chart options');
    expect(screen.getByRole('switch', { name: 'Moon line' })).not.toBeChecked();
  });
});

describe('7. Identical birth dates', () => {
  it.each([/: Cycle match 100 %$/, /, Daily match 100 %$/])(
    'shows %s for all three rhythms',
    async (label) => {
      await openScreen('Compare', { profiles: [ALEX, createProfile('Twin', ALEX.birthDate)] });
      expect(screen.getAllByLabelText(label)).toHaveLength(3);
    },
  );
});

describe('8. Opposite physical phase', () => {
  it('shows a physical cycle match of 4 % for birth dates 11 days apart', async () => {
    await openScreen('Compare', { profiles: [ALEX, createProfile('Robin', '1988-05-14')] });
    expect(screen.getByLabelText('Physical: Cycle match 4 %')).toBeOnTheScreen();
  });
});

describe('9. Manual location', () => {
  it('shows sunrise and sunset for 52.52, 13.40 on 21 June', async () => {
    await setLocationInSettings('52.52', '13.40');
    expect(screen.getByLabelText('Sunrise 04:43')).toBeOnTheScreen();
    expect(screen.getByLabelText('Sunset 21:33')).toBeOnTheScreen();
  });
});

describe('10. Polar summer', () => {
  it('shows "—" with "Sun does not set" for 78.2, 15.6 on 21 June', async () => {
    await setLocationInSettings('78.2', '15.6');
    expect(screen.getAllByLabelText(/^(Sunrise|Sunset) —$/)).toHaveLength(2);
    expect(screen.getByText('Sun does not set')).toBeOnTheScreen();
  });
});

describe('11. Notification permission denied', () => {
  it('returns the switch to off and explains why', async () => {
    await openScreen('Settings', { hasNotificationPermission: false });
    await pressControl('Daily notification', 'switch');
    expect(screen.getByRole('switch', { name: 'Daily notification' })).not.toBeChecked();
    expect(screen.getByRole('alert')).toHaveTextContent(/allow them in the system settings/);
  });
});

describe('12. Profile used by a widget', () => {
  it.each([
    ['the active profile', [SAM, ALEX], 'Sam'],
    ['"No profile" if none remains', [ALEX], 'No profile'],
  ])('after deleting the bound profile shows %s', async (_description, profiles, expected) => {
    const { services } = await createEnvironment({ profiles });
    await services.repository.saveWidgetConfig({ widgetId: 1, profileId: ALEX.id, theme: 'light' });
    setHomeScreenWidgets([COMPACT_WIDGET]);
    await renderApp({ ...services, widgets: createWidgetService(services) });
    await openProfileList();
    await deleteProfile('Alex');
    expect(getDrawnTexts(1)[0]).toBe(expected);
  });
});
