export interface ClockService {
  getCurrentInstant: () => Date;
  /** An IANA time zone name. */
  getTimeZone: () => string;
}
