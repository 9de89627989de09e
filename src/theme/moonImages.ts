import firstQuarter from '@/assets/moon/firstQuarter.webp';
import full from '@/assets/moon/full.webp';
import lastQuarter from '@/assets/moon/lastQuarter.webp';
import newMoon from '@/assets/moon/new.webp';
import waningCrescent from '@/assets/moon/waningCrescent.webp';
import waningGibbous from '@/assets/moon/waningGibbous.webp';
import waxingCrescent from '@/assets/moon/waxingCrescent.webp';
import waxingGibbous from '@/assets/moon/waxingGibbous.webp';
import type { MoonPhaseName } from '@/domain/moon';
import { getCoordinates, type LocationSettings } from '@/domain/settings';

export const MOON_IMAGES: Record<MoonPhaseName, number> = {
  new: newMoon,
  waxingCrescent,
  firstQuarter,
  waxingGibbous,
  full,
  waningGibbous,
  lastQuarter,
  waningCrescent,
};

/** The images show the view from the northern hemisphere. */
export function getMoonRotationDegrees(settings: LocationSettings): number {
  const coordinates = getCoordinates(settings);
  return coordinates && coordinates.lat < 0 ? 180 : 0;
}
