import { screen } from '@testing-library/react-native';

import { ALEX, createProfile, KIM, SAM, SPECIAL_NAMES } from '@test/fixtures/profiles';
import { deleteProfile, launchApp, openProfileList, pressControl } from '@test/helpers/app';

async function openList(profiles) {
  const environment = await launchApp({ profiles });
  await openProfileList();
  return environment;
}

it('sorts names by the rules of the language', async () => {
  await openList(['Zoe', 'Ärmel', 'bea'].map((name) => createProfile(name, '2000-01-01')));
  expect(screen.getAllByText(/^(Zoe|Ärmel|bea)$/).map((text) => text.props.children)).toEqual([
    'Ärmel',
    'bea',
    'Zoe',
  ]);
});

it('shows the birth date and time, the values and the critical flag', async () => {
  await openList([{ ...ALEX, birthTime: '06:45' }]);
  expect(screen.getByRole('button', { name: 'Alex' })).toHaveTextContent(
    /Critical day.*3 May 1988 · 06:45.*\+14.*−100.*\+99.*Ø \+4/,
  );
});

it('activates the tapped profile', async () => {
  await openList([ALEX, SAM]);
  await pressControl('Sam');
  expect(screen.getByRole('button', { name: 'Sam' })).toHaveTextContent(/Active/);
});

it.each(SPECIAL_NAMES)('names the profile %s in the delete confirmation', async (name) => {
  await openList([createProfile(name, '2000-01-01')]);
  await pressControl(`Edit ${name}`);
  await pressControl('Delete profile');
  expect(screen.getByText(`Delete ${name}?`)).toBeOnTheScreen();
});

it('keeps the profile if the deletion is cancelled', async () => {
  const { services } = await openList([ALEX]);
  await pressControl('Edit Alex');
  await pressControl('Delete profile');
  await pressControl('Cancel');
  expect((await services.repository.readAppData()).profiles).toEqual([ALEX]);
});

it('activates the first remaining profile after deleting the active one', async () => {
  await openList([ALEX, SAM, KIM]);
  await deleteProfile('Alex');
  expect(screen.getByRole('button', { name: 'Kim' })).toHaveTextContent(/Active/);
});

it('shows the empty state after deleting the last profile', async () => {
  await openList([ALEX]);
  await deleteProfile('Alex');
  expect(screen.getByText('No profiles yet')).toBeOnTheScreen();
});
