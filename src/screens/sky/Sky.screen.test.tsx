import { screen } from '@testing-library/react-native';

import { createCityLocationSettings } from '@/domain/settings';
import { findCity } from '@/lib/cityList';
import { goToDate, openScreen, pressControl } from '@test/helpers/app';

const BERLIN = createCityLocationSettings(findCity('2950159'));
const SYDNEY = createCityLocationSettings(findCity('2147714'));

const openSky = (settings = BERLIN) => openScreen(/^Sun and moon/, { settings });

it('names the time zone', async () => {
  await openSky();
  expect(screen.getByText('Today · Times in Europe/Berlin')).toBeOnTheScreen();
});

it.each([
  'Civil, Dawn 07:32, Dusk 16:57',
  'Nautical, Dawn 06:49, Dusk 17:40',
  'Astronomical, Dawn 06:08, Dusk 18:22',
])('shows "%s"', async (label) => {
  await openSky();
  expect(screen.getByLabelText(label)).toBeOnTheScreen();
});

it('shows solar noon', async () => {
  await openSky();
  expect(screen.getByText('12:15')).toBeOnTheScreen();
});

it('compares the day length with the day before', async () => {
  await openSky();
  expect(screen.getByText(/^2 min \d+ s longer than the day before$/)).toBeOnTheScreen();
});

it('steps to the next day', async () => {
  await openSky();
  await pressControl('Next day');
  expect(screen.getByLabelText('Sunrise 08:12')).toBeOnTheScreen();
});

it('dates the next four quarters', async () => {
  await openSky();
  expect(
    screen.getAllByLabelText(/(quarter|moon) on /).map((row) => row.props['aria-label']),
  ).toEqual([
    'First quarter on Fri 15 Jan',
    'Full moon on Fri 22 Jan',
    'Last quarter on Fri 29 Jan',
    'New moon on Sat 6 Feb',
  ]);
});

it('explains a day without a moonrise', async () => {
  await openSky();
  await goToDate('2027-01-28');
  expect(screen.getByLabelText('Moonrise —, Not on this day')).toBeOnTheScreen();
});

it('adds the local times of a city in another time zone', async () => {
  await openSky(SYDNEY);
  expect(screen.getByText('Sunrise 05:57 · Sunset 20:10')).toBeOnTheScreen();
});

it('omits the local times of a city in the device time zone', async () => {
  await openSky();
  expect(screen.queryByText(/^Local time/)).toBeNull();
});

it('rotates the first quarter in Sydney so that it is lit on the left', async () => {
  await openSky(SYDNEY);
  await goToDate('2027-01-16');
  expect(screen.getByRole('heading', { name: 'First quarter' })).toBeOnTheScreen();
  expect(screen.getAllByLabelText('First quarter')[0]).toHaveStyle({
    transform: [{ rotate: '180deg' }],
  });
});
