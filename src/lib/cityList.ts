import type { City } from '@/domain/city';
import type { LocalizedText } from '@/domain/language';

/** A name that is the same in both languages, or the English and the German name. */
export type CompactName = string | [english: string, german: string];

export type CityRow = [
  /** The search keys of all names of the city, each between two `|`. */
  searchKeys: string,
  geonamesId: number,
  name: CompactName,
  countryIndex: number,
  timeZoneIndex: number,
  lat: number,
  lon: number,
  region?: CompactName,
];

/** The format of assets/cities.json. */
export interface CityList {
  countries: CompactName[];
  timeZones: string[];
  /** Sorted by descending population. */
  rows: CityRow[];
}

export function loadCityList(): CityList {
  // An import statement would evaluate the list at start-up.

  return require('@/assets/cities.json') as CityList;
}

function expandName(name: CompactName): LocalizedText {
  return typeof name === 'string' ? { en: name, de: name } : { en: name[0], de: name[1] };
}

export function decodeCityRow(row: CityRow): City {
  const [, geonamesId, name, countryIndex, timeZoneIndex, lat, lon, region] = row;
  const { countries, timeZones } = loadCityList();
  const country = countries[countryIndex];
  const timeZone = timeZones[timeZoneIndex];
  if (!country || !timeZone) {
    throw new Error(`City ${geonamesId} has an invalid countryIndex or timeZoneIndex`);
  }
  return {
    id: String(geonamesId),
    name: expandName(name),
    country: expandName(country),
    region: region ? expandName(region) : null,
    timeZone,
    lat,
    lon,
  };
}

export function findCity(cityId: string): City | null {
  const row = loadCityList().rows.find(([, geonamesId]) => String(geonamesId) === cityId);
  return row ? decodeCityRow(row) : null;
}
