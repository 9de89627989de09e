import { screen } from '@testing-library/react-native';

import { createManualLocationSettings } from '@/domain/settings';
import { ALEX, createProfile, SAM } from '@test/fixtures/profiles';
import { advanceTime, launchApp, openScreen, pressControl } from '@test/helpers/app';

const BERLIN = createManualLocationSettings({ lat: 52.52, lon: 13.4 });

it('shows the date and the day number', async () => {
  await launchApp();
  expect(screen.getByText('Tuesday, 12 January · Day 14,133')).toBeOnTheScreen();
});

it('summarizes the pie for screen readers', async () => {
  await launchApp();
  expect(
    screen.getByLabelText(
      'Pie chart: Physical +14, Emotional −100, Intellectual +99, Average +4, Critical day: physical',
    ),
  ).toBeOnTheScreen();
});

it.each([
  ['Secondary rhythms', /^Pie chart:.*Intuitive −48, Aesthetic −89/],
  ['Lunar values', /^Pie chart:.*Waxing crescent 22 %$/],
])('adds slices for the option "%s"', async (optionName, expectedLabel) => {
  await openScreen('Pie options');
  await pressControl(optionName, 'switch');
  await pressControl('Close');
  expect(screen.getByLabelText(expectedLabel)).toBeOnTheScreen();
});

it('names the next critical day after today', async () => {
  await launchApp();
  expect(screen.getByText('Next critical day: Tue 19 Jan')).toBeOnTheScreen();
});

it('switches the profile from the avatar', async () => {
  await openScreen(/^Switch profile/, { profiles: [ALEX, SAM] });
  await pressControl(/Sam/, 'radio');
  expect(screen.getByLabelText(/^Physical \+94/)).toBeOnTheScreen();
});

it('shows no values if a time zone change puts today before the birth date', async () => {
  await launchApp({ profiles: [createProfile('Mia', '2027-01-13')] });
  expect(screen.getByText('This day is before the birth date.')).toBeOnTheScreen();
});

describe('sky card', () => {
  it('shows the moon without a location', async () => {
    await launchApp();
    expect(screen.getByText('Full moon on 22 Jan')).toBeOnTheScreen();
  });

  it('leads to the location setting', async () => {
    await openScreen('Set location');
    expect(screen.getByLabelText('Search cities')).toBeOnTheScreen();
  });

  it('explains a missing astronomical twilight without claiming polar day', async () => {
    await launchApp({ settings: BERLIN, now: '2027-06-21T10:00:00Z' });
    expect(
      screen.getByLabelText(/^Astronomical, Dawn —, Dusk —, The night stays too bright/),
    ).toBeOnTheScreen();
    expect(screen.queryByText('Sun does not set')).toBeNull();
  });

  it('marks a sunset after midnight as the next day', async () => {
    await launchApp({
      settings: createManualLocationSettings({ lat: 64.1466, lon: -21.9426 }),
      timeZone: 'Atlantic/Reykjavik',
      now: '2027-06-21T10:00:00Z',
    });
    expect(screen.getByLabelText('Sunset 00:04 +1, Next day')).toBeOnTheScreen();
  });

  it('shows civil twilight during polar night', async () => {
    await launchApp({
      settings: createManualLocationSettings({ lat: 69.65, lon: 18.96 }),
      timeZone: 'Europe/Oslo',
      now: '2027-12-21T10:00:00Z',
    });
    expect(screen.getByText('Sun does not rise')).toBeOnTheScreen();
    expect(screen.getByLabelText('Civil, Dawn 09:31, Dusk 13:53')).toBeOnTheScreen();
  });

  it('shows the times of the new day just after midnight', async () => {
    await launchApp({ settings: BERLIN, now: '2027-01-11T22:59:55Z' });
    expect(screen.getByLabelText('Sunset 16:16')).toBeOnTheScreen();
    await advanceTime(6000);
    expect(screen.getByLabelText('Sunset 16:17')).toBeOnTheScreen();
  });
});
