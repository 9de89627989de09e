import { screen } from '@testing-library/react-native';

import { createProfile } from '@test/fixtures/profiles';
import { goToDate, openScreen, pressControl } from '@test/helpers/app';

const openAnalysis = (options?) => openScreen('Analysis', options);

it.each([
  'Next maximum: Thursday, 28 January, Physical +89, Emotional +90, Intellectual −100, Average +26',
  'Next minimum: Monday, 18 January, Physical −100, Emotional −22, Intellectual +28, Average −31',
])('shows "%s"', async (label) => {
  await openAnalysis();
  expect(screen.getByLabelText(label)).toBeOnTheScreen();
});

it('lists three critical days for each primary rhythm', async () => {
  await openAnalysis();
  expect(screen.getAllByLabelText(/critical day: /i)).toHaveLength(9);
});

it('names a triple critical day', async () => {
  await openAnalysis({ profiles: [createProfile('Mia', '2027-01-12')] });
  expect(screen.getAllByText('Triple critical day')).toHaveLength(3);
});

it('selects the day of a tapped entry', async () => {
  await openAnalysis();
  await pressControl(/^Sunday, 24 January/);
  expect(screen.getByRole('heading', { name: 'Sunday, 24 January' })).toBeOnTheScreen();
});

it('interprets the band of the selected day', async () => {
  await openAnalysis();
  await pressControl('Next day');
  expect(screen.getByText(/^The theory sees the body easing off/)).toBeOnTheScreen();
});

it('lists all 13 rhythms with their values', async () => {
  await openAnalysis();
  expect(screen.getAllByLabelText(/^\w+ [+−]\d+, (\d+ days|\w+ \+ \w+)$/)).toHaveLength(13);
});

it.each([
  [/^Intuitive −48/, /repeats every 38 days/],
  [/^Passion −43/, /\(Physical \+ Emotional\) ÷ 2/],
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
