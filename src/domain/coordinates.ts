import type { Result } from './result';

export interface Coordinates {
  lat: number;
  lon: number;
}

export type Axis = 'latitude' | 'longitude';
export type Sign = 1 | -1;

export type CoordinateError =
  'empty' | 'notANumber' | 'outOfRange' | 'tooManyDecimals' | 'wrongHemisphere' | 'conflictingSign';

const MAXIMUM_DECIMAL_PLACES = 4;

export const MAXIMUM_DEGREES: Record<Axis, number> = { latitude: 90, longitude: 180 };

/** `O` is German "Ost". */
const HEMISPHERE_SIGNS: Record<Axis, Record<string, Sign>> = {
  latitude: { N: 1, S: -1 },
  longitude: { E: 1, O: 1, W: -1 },
};

/** Keyboards and pasted text use a hyphen, a minus sign or an en dash. */
const SYMBOL_SIGNS: Record<string, Sign> = { '+': 1, '-': -1, '−': -1, '–': -1 };

/** Groups: leading hemisphere, sign symbol, number, trailing hemisphere. */
const COORDINATE_PATTERN = /^([NSEWO]?)\s*([-+−–]?)\s*(\d+\.?\d*|\.\d+)\s*[°º]?\s*([NSEWO]?)$/;

function tokenizeCoordinate(text: string) {
  const match = COORDINATE_PATTERN.exec(text.trim().toUpperCase().replace(',', '.'));
  if (!match) return null;
  const [, leadingLetter = '', symbol = '', digits = '', trailingLetter = ''] = match;
  return { hemisphere: leadingLetter + trailingLetter, symbol, digits };
}

/** The sign that `text` states through a symbol or a hemisphere letter, if any. */
export function findExplicitSign(axis: Axis, text: string): Sign | null {
  const tokens = tokenizeCoordinate(text);
  if (!tokens) return null;
  return HEMISPHERE_SIGNS[axis][tokens.hemisphere] ?? SYMBOL_SIGNS[tokens.symbol] ?? null;
}

/** Removes the sign symbol and the hemisphere letter from a well-formed `text`. */
export function removeExplicitSign(text: string): string {
  return tokenizeCoordinate(text) ? text.replace(/[^\d.,]/g, '') : text;
}

/** `defaultSign` applies if `text` has neither a sign symbol nor a hemisphere letter. */
function parseCoordinate(
  axis: Axis,
  text: string,
  defaultSign: Sign,
): Result<number, CoordinateError> {
  if (text.trim() === '') return { ok: false, error: 'empty' };
  const tokens = tokenizeCoordinate(text);
  if (!tokens) return { ok: false, error: 'notANumber' };

  const hemisphereSign = HEMISPHERE_SIGNS[axis][tokens.hemisphere];
  const symbolSign = SYMBOL_SIGNS[tokens.symbol];
  if (tokens.hemisphere !== '' && !hemisphereSign) return { ok: false, error: 'wrongHemisphere' };
  if (hemisphereSign && symbolSign && hemisphereSign !== symbolSign) {
    return { ok: false, error: 'conflictingSign' };
  }

  const degrees = Number(tokens.digits);
  if (degrees > MAXIMUM_DEGREES[axis]) return { ok: false, error: 'outOfRange' };
  if (Number(degrees.toFixed(MAXIMUM_DECIMAL_PLACES)) !== degrees) {
    return { ok: false, error: 'tooManyDecimals' };
  }
  const sign = hemisphereSign ?? symbolSign ?? defaultSign;
  return { ok: true, value: degrees === 0 ? 0 : sign * degrees };
}

export function parseLatitude(
  text: string,
  defaultSign: Sign = 1,
): Result<number, CoordinateError> {
  return parseCoordinate('latitude', text, defaultSign);
}

export function parseLongitude(
  text: string,
  defaultSign: Sign = 1,
): Result<number, CoordinateError> {
  return parseCoordinate('longitude', text, defaultSign);
}
