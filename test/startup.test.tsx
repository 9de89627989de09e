import { screen } from '@testing-library/react-native';

import { createCityLocationSettings } from '@/domain/settings';

import { launchApp } from './helpers/app';

jest.mock('@/assets/cities.json', () => {
  throw new Error('The city list must not load at start-up');
});

it('shows the saved city without loading the city list', async () => {
  const city = {
    id: '1',
    name: { en: 'Vienna', de: 'Wien' },
    country: { en: 'Austria', de: 'Österreich' },
    region: null,
    timeZone: 'Europe/Vienna',
    lat: 48.2,
    lon: 16.4,
  };
  await launchApp({ settings: createCityLocationSettings(city) });
  expect(screen.getByRole('heading', { name: 'Vienna' })).toBeOnTheScreen();
});
