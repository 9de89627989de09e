import { screen } from '@testing-library/react-native';

import { createRange } from '@/domain/math';
import { ALEX, createProfile, KIM, SAM, SPECIAL_NAMES } from '@test/fixtures/profiles';
import {
  deleteProfile,
  emitLayout,
  enterText,
  fillProfile,
  openScreen,
  pressControl,
} from '@test/helpers/app';
import { fireGesture } from '@test/helpers/chart';

const openComparison = (profiles = [ALEX, SAM]) => openScreen('Compare', { profiles });

async function openExtendedTab(profiles?) {
  await openComparison(profiles);
  await pressControl('Extended', 'tab');
}

describe('profiles', () => {
  it('starts with the active profile', async () => {
    await openComparison([SAM, ALEX]);
    expect(screen.getByLabelText('First profile: Sam')).toBeOnTheScreen();
  });

  it('swaps the sides instead of comparing a profile with itself', async () => {
    await openComparison();
    await pressControl('First profile: Alex');
    await pressControl(/Sam/, 'radio');
    expect(screen.getByLabelText('Second profile: Alex')).toBeOnTheScreen();
  });

  it('finds one of 1,000 profiles by search', async () => {
    await openComparison(
      createRange(1, 1000).map((number) => createProfile(`Person ${number}`, '2000-01-01')),
    );
    await pressControl(/^Second profile/);
    await enterText('Search profiles', '987');
    await pressControl(/Person 987/, 'radio');
    expect(screen.getByLabelText('Second profile: Person 987')).toBeOnTheScreen();
  });

  it('is ready after adding a second profile', async () => {
    await openComparison([ALEX]);
    await pressControl('Add a second profile');
    await fillProfile('Sam', '1991-10-24');
    await pressControl('Save');
    expect(screen.getByLabelText('Cycle match 37 %')).toBeOnTheScreen();
  });

  it('recalculates after a compared profile is edited', async () => {
    await openComparison();
    await pressControl('Manage profiles');
    await pressControl('Edit Sam');
    await fillProfile('Sam', ALEX.birthDate);
    await pressControl('Save');
    await pressControl('Back');
    expect(screen.getByLabelText('Cycle match 100 %')).toBeOnTheScreen();
  });

  it('replaces a deleted profile', async () => {
    await openComparison([ALEX, KIM, SAM]);
    await pressControl('Second profile: Kim');
    await pressControl(/Sam/, 'radio');
    await pressControl('Manage profiles');
    await deleteProfile('Sam');
    await pressControl('Back');
    expect(screen.getByLabelText('Second profile: Kim')).toBeOnTheScreen();
  });
});

it('shows both values and their daily match side by side', async () => {
  await openComparison();
  expect(screen.getByLabelText('Physical: Alex +14, Sam +94, Daily match 60 %')).toBeOnTheScreen();
});

describe('extended tab', () => {
  it('has the cycle match of the four secondary rhythms', async () => {
    await openExtendedTab();
    expect(
      screen.getAllByLabelText(/^(Intuitive|Aesthetic|Awareness|Spiritual): Cycle match/),
    ).toHaveLength(4);
  });

  it('selects a tapped day of the 30-day chart', async () => {
    await openExtendedTab();
    await emitLayout(screen.getByRole('adjustable'), 300, 170);
    await fireGesture('match-tap', { x: 105 });
    expect(screen.getByText('Daily match on Fri 22 Jan')).toBeOnTheScreen();
  });

  it.each([
    [/^Best day/, /Fri 15 Jan.*96 %/],
    [/^Weakest day/, /Sat 23 Jan.*73 %/],
  ])('names the %s', async (name, expected) => {
    await openExtendedTab([ALEX, createProfile('Grandma', '1943-03-09')]);
    expect(screen.getByRole('button', { name })).toHaveTextContent(expected);
  });

  it.each(['Sam', ...SPECIAL_NAMES])('says that %s is 4 days ahead', async (name) => {
    await openExtendedTab([ALEX, createProfile(name, '1988-04-29')]);
    expect(screen.getByText(`${name} is 4 days ahead`)).toBeOnTheScreen();
  });

  it('shows the offset of the selected rhythm', async () => {
    await openExtendedTab([ALEX, createProfile('Sam', '1988-05-31')]);
    await pressControl('Rhythm: Physical');
    await pressControl('Emotional', 'radio');
    expect(screen.getByText('Both cycles run exactly in step')).toBeOnTheScreen();
  });

  it('says if no shared high day occurs within a year', async () => {
    await openExtendedTab([ALEX, createProfile('Sam', '1988-05-17')]);
    expect(screen.getByText('None within a year')).toBeOnTheScreen();
  });
});
