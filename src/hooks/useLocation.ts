import { useTranslation } from 'react-i18next';

import { useAppData } from '@/contexts/useAppData';
import { useFormatter } from '@/contexts/useFormatter';
import { localizeCity } from '@/domain/city';
import type { Coordinates } from '@/domain/coordinates';
import { getCoordinates } from '@/domain/settings';
import { describeCityArea, describeCoordinates } from '@/lib/descriptions';

export interface SavedLocation {
  coordinates: Coordinates;
  name: string;
  /** `name` with the region and country. */
  fullName: string;
  /** Null for manually entered coordinates. */
  cityTimeZone: string | null;
}

export function useLocation(): SavedLocation | null {
  const { t } = useTranslation();
  const { settings } = useAppData();
  const formatter = useFormatter();
  const coordinates = getCoordinates(settings);
  if (!coordinates) return null;

  if (settings.locationCity) {
    const city = localizeCity(settings.locationCity, formatter.language);
    return {
      coordinates,
      name: city.name,
      fullName: `${city.name}, ${describeCityArea(city)}`,
      cityTimeZone: city.timeZone,
    };
  }
  const name = describeCoordinates(t, formatter, coordinates);
  return { coordinates, name, fullName: name, cityTimeZone: null };
}
