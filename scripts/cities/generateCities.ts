import { writeFileSync } from 'node:fs';

import type { CityList, CityRow, CompactName } from '@/lib/cityList';
import { createSearchKey } from '@/lib/searchKey';

import { downloadCities, type GeonamesCity, resolveCityReference } from './geonames';
import { CITY_NAMES, GERMAN_REGION_NAMES, NOTABLE_CITIES } from './names';

const OUTPUT_PATH = 'src/assets/cities.json';
const CITY_COUNT = 5000;
const GERMAN_SPEAKING_COUNTRY_CODES = ['DE', 'AT', 'CH'];
const GERMAN_SPEAKING_MINIMUM_POPULATION = 20_000;
const TRANSCRIPTIONS: Record<string, string> = { ä: 'ae', ö: 'oe', ü: 'ue', ø: 'oe', å: 'aa' };

const allCities = downloadCities();
const namesByCity = new Map(
  Object.entries(CITY_NAMES).map(([reference, names]) => [
    resolveCityReference(allCities, reference),
    names,
  ]),
);

function selectCities(): GeonamesCity[] {
  const notableCities = NOTABLE_CITIES.map((reference) =>
    resolveCityReference(allCities, reference),
  );
  const selection = new Set([...notableCities, ...namesByCity.keys()]);
  const coveredTimeZones = new Set<string>();
  for (const city of allCities) {
    const isCapital = city.featureCode === 'PPLC';
    const isGermanSpeakingTown =
      GERMAN_SPEAKING_COUNTRY_CODES.includes(city.countryCode) &&
      city.population >= GERMAN_SPEAKING_MINIMUM_POPULATION;
    if (isCapital || isGermanSpeakingTown || !coveredTimeZones.has(city.timeZone))
      selection.add(city);
    coveredTimeZones.add(city.timeZone);
  }
  for (const city of allCities) {
    if (selection.size < CITY_COUNT) selection.add(city);
  }
  return allCities.filter((city) => selection.has(city));
}

function getCityNames(city: GeonamesCity) {
  const [english, german, ...aliases] = namesByCity.get(city) ?? [city.name, city.name];
  return { english, german, aliases };
}

function compactName(english: string, german: string): CompactName {
  return english === german ? english : [english, german];
}

function getCountryName(countryCode: string): CompactName {
  const getName = (language: string) =>
    new Intl.DisplayNames(language, { type: 'region' }).of(countryCode) ?? countryCode;
  return compactName(getName('en'), getName('de'));
}

/** `name` with transcribed umlauts ("Muenchen") and each form of "Saint". */
function listSpellings(name: string): string[] {
  const transcription = name
    .toLowerCase()
    .replace(/[äöüøå]/g, (letter) => TRANSCRIPTIONS[letter] ?? letter);
  return [name, transcription].flatMap((spelling) =>
    ['st ', 'saint ', 'sankt '].map((prefix) =>
      spelling.replace(/^(st\.?|saint|sankt)[ -]/i, prefix),
    ),
  );
}

function createCityList(cities: GeonamesCity[]): CityList {
  const countryCodes = [...new Set(cities.map((city) => city.countryCode))];
  const timeZones = [...new Set(cities.map((city) => city.timeZone))];
  const nameKeys = cities.map((city) => createSearchKey(getCityNames(city).english));

  const rows = cities.map((city): CityRow => {
    const { english, german, aliases } = getCityNames(city);
    const searchKeys = new Set(
      [english, german, city.name, ...aliases].flatMap(listSpellings).map(createSearchKey),
    );
    const row: CityRow = [
      `|${[...searchKeys].join('|')}|`,
      city.id,
      compactName(english, german),
      countryCodes.indexOf(city.countryCode),
      timeZones.indexOf(city.timeZone),
      Number(city.lat.toFixed(3)),
      Number(city.lon.toFixed(3)),
    ];
    const nameKey = createSearchKey(english);
    const hasNamesake = nameKeys.indexOf(nameKey) !== nameKeys.lastIndexOf(nameKey);
    if (hasNamesake && city.regionName) {
      row.push(
        compactName(city.regionName, GERMAN_REGION_NAMES[city.regionName] ?? city.regionName),
      );
    }
    return row;
  });
  return { countries: countryCodes.map(getCountryName), timeZones, rows };
}

const cityList = createCityList(selectCities());
// One row per line keeps diffs readable.
writeFileSync(OUTPUT_PATH, `${JSON.stringify(cityList).replaceAll('["|', '\n["|')}\n`);
console.log(
  `Wrote ${cityList.rows.length} cities in ${cityList.timeZones.length} time zones to ${OUTPUT_PATH}`,
);
