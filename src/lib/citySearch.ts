import { type City, localizeCity, type Location } from '@/domain/city';
import type { Language } from '@/domain/language';

import { type CityRow, decodeCityRow, loadCityList } from './cityList';
import { createSearchKey } from './searchKey';

const MAXIMUM_RESULT_COUNT = 50;

/** Exact matches, then prefix matches, then substring matches; each by descending population. */
function findCitiesByName(name: string): City[] {
  const key = createSearchKey(name);
  if (key === '') return [];
  const exactRows: CityRow[] = [];
  const prefixRows: CityRow[] = [];
  const substringRows: CityRow[] = [];
  for (const row of loadCityList().rows) {
    const searchKeys = row[0];
    if (!searchKeys.includes(key)) continue;
    if (searchKeys.includes(`|${key}|`)) exactRows.push(row);
    else if (searchKeys.includes(`|${key}`)) prefixRows.push(row);
    else substringRows.push(row);
  }
  return exactRows
    .concat(prefixRows, substringRows)
    .slice(0, MAXIMUM_RESULT_COUNT)
    .map(decodeCityRow);
}

function isInArea({ country, region }: City, areaKey: string): boolean {
  const areaNames = [country.en, country.de, region?.en ?? '', region?.de ?? ''];
  return areaNames.some((areaName) => createSearchKey(areaName).startsWith(areaKey));
}

/** Reads the last words of `query` as a country or region, as in "Paris, France". */
function findCitiesByNameAndArea(query: string): City[] {
  const words = query.trim().split(/[\s,]+/);
  let cities: City[] = [];
  for (
    let nameWordCount = 1;
    nameWordCount < words.length && cities.length === 0;
    nameWordCount += 1
  ) {
    const candidates = findCitiesByName(words.slice(0, nameWordCount).join(''));
    if (candidates.length === 0) break;
    const areaKey = createSearchKey(words.slice(nameWordCount).join(''));
    cities = candidates.filter((city) => isInArea(city, areaKey));
  }
  return cities;
}

/** Best match first. `query` can use either language; `language` selects the returned names. */
export function searchCities(query: string, language: Language): Location[] {
  const nameMatches = findCitiesByName(query);
  const cities = nameMatches.length > 0 ? nameMatches : findCitiesByNameAndArea(query);
  return cities.map((city) => localizeCity(city, language));
}
