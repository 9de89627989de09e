export const FULL_TURN_RADIANS = 2 * Math.PI;

/** Remainder in [0, divisor), also for a negative dividend. */
export function calculateModulo(dividend: number, divisor: number): number {
  return ((dividend % divisor) + divisor) % divisor;
}

export function calculateMean(values: readonly number[]): number {
  return values.reduce((sum, value) => sum + value, 0) / values.length;
}

export function clampValue(value: number, minimum: number, maximum: number): number {
  'worklet';
  return Math.min(Math.max(value, minimum), maximum);
}

/** The numbers from `first` to `last`, inclusive. Empty if `last` is less than `first`. */
export function createRange(first: number, last: number, step = 1): number[] {
  const values = [];
  for (let value = first; value <= last; value += step) {
    values.push(value);
  }
  return values;
}
