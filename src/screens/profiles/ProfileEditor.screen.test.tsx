import { fireEvent, screen } from '@testing-library/react-native';

import { ALEX } from '@test/fixtures/profiles';
import {
  addProfile,
  enterText,
  fillProfile,
  flushUpdates,
  launchApp,
  openProfileList,
  openScreen,
  pressControl,
  restartApp,
} from '@test/helpers/app';
import { rejectNextCall } from '@test/helpers/environment';

const openEmptyEditor = (options = {}) => openScreen('Add profile', { profiles: [], ...options });
const readProfiles = async (services) => (await services.repository.readAppData()).profiles;

describe('saving', () => {
  it('keeps the profile after a restart', async () => {
    const { services } = await launchApp({ profiles: [] });
    await addProfile('Kim', '2016-08-27');
    await restartApp(services);
    expect(screen.getByRole('heading', { name: 'Kim' })).toBeOnTheScreen();
  });

  it('returns to the list', async () => {
    await launchApp();
    await openProfileList();
    await addProfile('Kim', '2016-08-27');
    expect(screen.getByRole('button', { name: 'Edit Kim' })).toBeOnTheScreen();
  });

  it.each([
    ['the earliest date', '1900-01-01', {}],
    ['today, entered at 00:30', '2027-01-12', { now: '2027-01-11T23:30:00Z' }],
    ['a date west of UTC', '1990-06-15', { timeZone: 'America/New_York' }],
  ])('stores %s unchanged', async (_description, birthDate, options) => {
    const { services } = await launchApp({ profiles: [], ...options });
    await addProfile('Kim', birthDate);
    expect(await readProfiles(services)).toMatchObject([{ birthDate }]);
  });

  it('creates one profile on a double tap', async () => {
    const { services } = await openEmptyEditor();
    await fillProfile('Kim', '2016-08-27');
    const saveButton = screen.getByRole('button', { name: 'Save' });
    fireEvent.press(saveButton);
    fireEvent.press(saveButton);
    await flushUpdates();
    expect(await readProfiles(services)).toHaveLength(1);
  });

  it('keeps the id and creation time of an edited profile', async () => {
    const { services } = await launchApp();
    await openProfileList();
    await pressControl('Edit Alex');
    await enterText('Name', 'Alexa');
    await pressControl('Save');
    expect(await readProfiles(services)).toEqual([
      { ...ALEX, name: 'Alexa', updatedAt: expect.stringMatching(/^2027-01-12/) },
    ]);
  });
});

describe('after a failed write', () => {
  beforeEach(async () => {
    const { services } = await launchApp({ profiles: [] });
    rejectNextCall(services.repository, 'saveProfile');
    await addProfile('Kim', '2016-08-27');
  });

  it('keeps the input and shows an inline error', () => {
    expect(screen.getByLabelText('Name')).toHaveDisplayValue('Kim');
    expect(screen.getByRole('alert')).toHaveTextContent(/could not be saved/);
  });

  it('saves on the next attempt', async () => {
    await pressControl('Save');
    expect(screen.getByRole('heading', { name: 'Kim' })).toBeOnTheScreen();
  });
});

describe('fields', () => {
  it.each([
    [' ', '1990-04-01', 'The name can’t be empty.'],
    ['Kim', '1990-04-', 'Enter the day, month and year.'],
    ['Kim', '90-04-01', 'Enter the year with four digits.'],
    ['Kim', '1990-04-31', 'There is no such date.'],
    ['Kim', '2023-02-29', 'There is no such date.'],
    ['Kim', '1899-12-31', 'The birth date can’t be before 1900.'],
  ])('for "%s" born %s shows "%s"', async (name, birthDate, expected) => {
    await launchApp({ profiles: [] });
    await addProfile(name, birthDate);
    expect(screen.getByRole('alert')).toHaveTextContent(expected);
  });

  it('spells out a valid date', async () => {
    await openEmptyEditor();
    await fillProfile('Kim', '1943-3-9');
    expect(screen.getByText('9 March 1943')).toBeOnTheScreen();
  });

  it('puts the month first in the United States', async () => {
    await openEmptyEditor({ regionCode: 'US' });
    expect(screen.getAllByPlaceholderText(/./).map((input) => input.props.placeholder)).toEqual([
      'MM',
      'DD',
      'YYYY',
    ]);
  });

  it('stores the birth time and colour', async () => {
    const { services } = await openEmptyEditor();
    await fillProfile('Kim', '2016-08-27');
    await pressControl('Birth time: Not set');
    await enterText('Picker', '06:45');
    await pressControl('Orange', 'radio');
    await pressControl('Save');
    expect(await readProfiles(services)).toMatchObject([{ birthTime: '06:45', color: '#f97316' }]);
  });

  it('clears the birth time', async () => {
    await openEmptyEditor();
    await pressControl('Birth time: Not set');
    await enterText('Picker', '06:45');
    await pressControl('Clear birth time');
    expect(screen.getByText('Not set')).toBeOnTheScreen();
  });
});

describe('leaving', () => {
  it('does not ask without changes', async () => {
    await openEmptyEditor();
    await pressControl('Back');
    expect(screen.getByText('No profiles yet')).toBeOnTheScreen();
  });

  describe('with unsaved changes', () => {
    beforeEach(async () => {
      await openEmptyEditor();
      await enterText('Name', 'Kim');
      await pressControl('Back');
    });

    it('keeps the input on "Keep editing"', async () => {
      await pressControl('Keep editing');
      expect(screen.getByLabelText('Name')).toHaveDisplayValue('Kim');
    });

    it('leaves on "Discard"', async () => {
      await pressControl('Discard');
      expect(screen.getByText('No profiles yet')).toBeOnTheScreen();
    });
  });
});
