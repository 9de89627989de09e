export interface DeviceLocale {
  /** ISO 639 codes, most preferred first. */
  languageCodes: string[];
  /** An ISO 3166 code. */
  regionCode: string | null;
  uses24HourClock: boolean;
  /** 0 for Sunday to 6 for Saturday. */
  firstWeekdayIndex: number;
}

export interface LocaleService {
  getDeviceLocale: () => DeviceLocale;
}
