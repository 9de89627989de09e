import { roundValue } from '@/domain/biorhythm';

/** A whole number with a sign and a true minus: +14, 0, −52. */
export function formatValue(value: number): string {
  const rounded = roundValue(value);
  if (rounded === 0) return '0';
  return rounded > 0 ? `+${rounded}` : `−${-rounded}`;
}

export function formatPercent(percent: number): string {
  return `${Math.round(percent)}\u202f%`;
}
