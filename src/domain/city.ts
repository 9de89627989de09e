import type { Coordinates } from './coordinates';
import type { Language, LocalizedText } from './language';

export interface City extends Coordinates {
  /** The GeoNames id. */
  id: string;
  name: LocalizedText;
  country: LocalizedText;
  /** Set if another listed city has the same name. */
  region: LocalizedText | null;
  timeZone: string;
}

/** A city with its names in one language. */
export interface Location extends Coordinates {
  id: string;
  name: string;
  country: string;
  region: string | null;
  timeZone: string;
}

export function localizeCity(city: City, language: Language): Location {
  return {
    ...city,
    name: city.name[language],
    country: city.country[language],
    region: city.region?.[language] ?? null,
  };
}
