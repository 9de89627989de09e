import { screen } from '@testing-library/react-native';

import { createProfile } from '@test/fixtures/profiles';
import { goToDate, listButtonNames, openScreen, pressControl } from '@test/helpers/app';

const openAnalysis = (options?) => openScreen('Analysis', options);

it.each([
  'Next maximum, +26, Thu 28 Jan, Physical +89, Emotional +90, Intellectual −100',
  'Next minimum, −31, Mon 18 Jan, Physical −100, Emotional −22, Intellectual +28',
  'Tue 19 Jan, In 7 days, Physical −98, Emotional 0, Intellectual +10, Double critical day',
])('shows "%s"', async (label) => {
  await openAnalysis();
  expect(listButtonNames()).toContain(label);
});

it('lists three critical days for each primary rhythm', async () => {
  await openAnalysis();
  const dates = listButtonNames().flatMap((name) => name.match(/(?<=^\w{3} )\d+ \w+/) ?? []);
  expect(dates.join(', ')).toBe(
    '12 Jan, 24 Jan, 4 Feb, 19 Jan, 2 Feb, 16 Feb, 19 Jan, 5 Feb, 21 Feb',
  );
});

it('names a triple critical day', async () => {
  await openAnalysis({ profiles: [createProfile('Mia', '2027-01-12')] });
  expect(screen.getAllByText('Triple critical day')).toHaveLength(3);
});

it('selects the day of a tapped entry', async () => {
  await openAnalysis();
  await pressControl('Sun 24 Jan');
  expect(screen.getByRole('heading', { name: 'Sunday, 24 January' })).toBeOnTheScreen();
});

it('interprets the band of the selected day', async () => {
  await openAnalysis();
  await pressControl('Next day');
  expect(screen.getByText(/^The theory sees the body easing off/)).toBeOnTheScreen();
});

it('lists all 13 rhythms with their values', async () => {
  await openAnalysis();
  expect(
    listButtonNames().filter((name) => /^\w+, (\d+ days|\w+ \+ \w+), [+−]\d+$/.test(name)),
  ).toHaveLength(13);
});

it.each([
  ['Intuitive', /repeats every 38 days/],
  ['Passion', /\(Physical \+ Emotional\) ÷ 2/],
])('explains the calculation of %s', async (rowName, expected) => {
  await openAnalysis();
  await pressControl(rowName);
  expect(screen.getByText(expected)).toBeOnTheScreen();
});

it('goes to a date in another year', async () => {
  await openAnalysis();
  await goToDate('2031-05-17');
  expect(screen.getByText('Saturday, 17 May 2031')).toBeOnTheScreen();
});

it('cannot step before the birth date', async () => {
  await openAnalysis();
  await goToDate('1988-05-03');
  expect(screen.getByRole('button', { name: 'Previous day' })).toBeDisabled();
});

it('states that biorhythms have no scientific support', async () => {
  await openAnalysis();
  expect(screen.getByText(/no scientific support/)).toBeOnTheScreen();
});
