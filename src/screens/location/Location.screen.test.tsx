import { screen } from '@testing-library/react-native';

import { createManualLocationSettings, getCoordinates } from '@/domain/settings';
import { enterText, openScreen, pressControl, saveCoordinates } from '@test/helpers/app';
import { rejectNextCall } from '@test/helpers/environment';

let services;

const readCoordinates = async () =>
  getCoordinates((await services.repository.readAppData()).settings);

describe('without a location', () => {
  beforeEach(async () => {
    ({ services } = await openScreen('Set location'));
  });

  it('shows a selected city on Today', async () => {
    await enterText('Search cities', 'muenchen');
    await pressControl(/^Munich/);
    expect(screen.getByRole('heading', { name: 'Munich' })).toBeOnTheScreen();
  });

  it('offers manual entry if no city matches', async () => {
    await enterText('Search cities', 'Entenhausen');
    await pressControl('Enter coordinates');
    expect(screen.getByLabelText('Latitude')).toBeOnTheScreen();
  });

  it('reads hemisphere letters', async () => {
    await saveCoordinates('33,87 S', '151.2° E');
    expect(await readCoordinates()).toEqual({ lat: -33.87, lon: 151.2 });
  });

  it('applies the hemisphere controls', async () => {
    await pressControl('Coordinates', 'tab');
    await pressControl('South', 'tab');
    await pressControl('West', 'tab');
    await saveCoordinates('34.6', '58.38');
    expect(await readCoordinates()).toEqual({ lat: -34.6, lon: -58.38 });
  });

  it('reports a failed write', async () => {
    rejectNextCall(services.repository, 'updateSettings');
    await saveCoordinates('1', '2');
    expect(screen.getByRole('alert')).toHaveTextContent(/could not be saved/);
  });
});

describe('with a location', () => {
  beforeEach(async () => {
    ({ services } = await openScreen('Settings', {
      settings: createManualLocationSettings({ lat: 1, lon: 2 }),
    }));
    await pressControl(/^Location/);
  });

  it.each([
    ['91', 'Enter a value between −90 and 90.'],
    ['52.12345', 'Use at most four decimal places.'],
    ['abc', 'This is not a number. Enter it like 52.52.'],
  ])('rejects the latitude "%s" and keeps the saved location', async (latitude, expected) => {
    await saveCoordinates(latitude, '13.4');
    expect(screen.getByRole('alert')).toHaveTextContent(expected);
    expect(await readCoordinates()).toEqual({ lat: 1, lon: 2 });
  });

  it('clears the location', async () => {
    await pressControl('Clear location');
    expect(await readCoordinates()).toBeNull();
  });
});
