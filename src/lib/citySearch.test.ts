import { decodeCityRow, loadCityList } from './cityList';
import { searchCities } from './citySearch';

it.each([
  ['munchen', 'München'],
  ['muenchen', 'München'],
  ['München', 'München'],
  ['Mu\u0308nchen', 'München'],
  ['Munich', 'München'],
  ['sao paulo', 'São Paulo'],
  ['wien', 'Wien'],
  ['  NEW-YORK ', 'New York'],
  ['saint louis', 'St. Louis'],
  ['giessen', 'Gießen'],
  ['lodz', 'Łódź'],
  ['tromso', 'Tromsø'],
  ['venice', 'Venedig'],
])('for "%s" puts %s first', (query, expected) => {
  expect(searchCities(query, 'de')[0].name).toBe(expected);
});

it.each([
  ['en', { name: 'Vienna', country: 'Austria' }],
  ['de', { name: 'Wien', country: 'Österreich' }],
])('returns names in the language %s', (language, expected) => {
  expect(searchCities('wien', language)[0]).toMatchObject(expected);
});

it('ranks an exact match before a larger prefix match', () => {
  expect(searchCities('bath', 'en')[0].name).toBe('Bath');
});

it('ranks a prefix match before a larger substring match', () => {
  expect(
    searchCities('york', 'en')
      .map(({ name }) => name)
      .slice(0, 2),
  ).toEqual(['York', 'New York']);
});

it('distinguishes namesakes by region, most populous first', () => {
  expect(searchCities('springfield', 'en').map(({ region }) => region)).toEqual([
    'Missouri',
    'Massachusetts',
    'Illinois',
  ]);
});

it.each([
  ['London, Canada', { country: 'Canada' }],
  ['springfield illinois', { region: 'Illinois' }],
])('narrows "%s" to one city', (query, expected) => {
  expect(searchCities(query, 'en')).toMatchObject([expected]);
});

it.each(['', ' ', '|', '.*', '🌙', 'Entenhausen'])('finds nothing for "%s"', (query) => {
  expect(searchCities(query, 'en')).toEqual([]);
});

it('has 5,000 cities with distinct ids', () => {
  expect(new Set(loadCityList().rows.map((row) => decodeCityRow(row).id)).size).toBe(5000);
});
