import type { City } from './city';
import type { Coordinates } from './coordinates';
import { LANGUAGES } from './language';
import { COMPOSITE_KEYS, PRIMARY_KEYS, type RhythmKey, SECONDARY_KEYS } from './rhythms';
import type { TimeOfDay } from './timeZone';

export const PALETTE_IDS = [0, 1, 2, 3, 4] as const;
export const APPEARANCES = ['system', 'light', 'dark'] as const;
export const LANGUAGE_SETTINGS = ['system', ...LANGUAGES] as const;

export type PaletteId = (typeof PALETTE_IDS)[number];

export interface LocationSettings {
  locationMode: 'list' | 'manual';
  locationId: string | null;
  /** The list entry of `locationId`, copied so that start-up does not load the city list. */
  locationCity: City | null;
  manualLat: number | null;
  manualLon: number | null;
}

export interface Settings extends LocationSettings {
  activeProfileId: string | null;
  notifyEnabled: boolean;
  notifyTime: TimeOfDay;
  notifyCriticalOnly: boolean;
  /** Null follows the active profile. */
  notifyProfileId: string | null;
  paletteId: PaletteId;
  appearance: (typeof APPEARANCES)[number];
  language: (typeof LANGUAGE_SETTINGS)[number];
  showDailyValues: boolean;
  showMoonLine: boolean;
  showLunarValues: boolean;
  showSecondary: boolean;
  showComposite: boolean;
  hiddenRhythms: RhythmKey[];
}

export const EMPTY_LOCATION_SETTINGS: LocationSettings = {
  locationMode: 'list',
  locationId: null,
  locationCity: null,
  manualLat: null,
  manualLon: null,
};

export const DEFAULT_SETTINGS: Settings = {
  activeProfileId: null,
  ...EMPTY_LOCATION_SETTINGS,
  notifyEnabled: false,
  notifyTime: '08:00',
  notifyCriticalOnly: false,
  notifyProfileId: null,
  paletteId: 0,
  appearance: 'system',
  language: 'system',
  showDailyValues: false,
  showMoonLine: true,
  showLunarValues: false,
  showSecondary: false,
  showComposite: false,
  hiddenRhythms: [],
};

export function createCityLocationSettings(city: City): LocationSettings {
  return { ...EMPTY_LOCATION_SETTINGS, locationId: city.id, locationCity: city };
}

export function createManualLocationSettings({ lat, lon }: Coordinates): LocationSettings {
  return { ...EMPTY_LOCATION_SETTINGS, locationMode: 'manual', manualLat: lat, manualLon: lon };
}

export function getManualCoordinates({
  manualLat,
  manualLon,
}: Pick<LocationSettings, 'manualLat' | 'manualLon'>): Coordinates | null {
  return manualLat === null || manualLon === null ? null : { lat: manualLat, lon: manualLon };
}

export function getCoordinates(settings: LocationSettings): Coordinates | null {
  return settings.locationMode === 'list' ? settings.locationCity : getManualCoordinates(settings);
}

/** The rhythms of the groups that are switched on, including hidden ones. */
export function getAvailableRhythmKeys(settings: Settings): RhythmKey[] {
  return [
    ...PRIMARY_KEYS,
    ...(settings.showSecondary ? SECONDARY_KEYS : []),
    ...(settings.showComposite ? COMPOSITE_KEYS : []),
  ];
}

export function getVisibleRhythmKeys(settings: Settings): RhythmKey[] {
  return getAvailableRhythmKeys(settings).filter((key) => !settings.hiddenRhythms.includes(key));
}
