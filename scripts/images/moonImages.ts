import sharp from 'sharp';

import { clampValue, FULL_TURN_RADIANS } from '@/domain/math';
import { MOON_PHASE_NAMES } from '@/domain/moon';

import { calculateAlbedo, interpolateSmoothly } from './moonSurface';

const IMAGE_SIZE = 288;

/** Each channel's value in sunlight and in earthshine. */
const CHANNELS = [
  { lit: 255, dark: 54 },
  { lit: 252, dark: 62 },
  { lit: 243, dark: 86 },
];

/** RGBA values at `x` and `y`, both from −1 to 1. `phaseAngle` is 0 at new moon. */
function shadePixel(x: number, y: number, phaseAngle: number): number[] {
  const distance = Math.hypot(x, y);
  const z = Math.sqrt(Math.max(0, 1 - distance ** 2));
  const albedo = calculateAlbedo([x, y, z]);
  const incidence = x * Math.sin(phaseAngle) - z * Math.cos(phaseAngle);
  const light = interpolateSmoothly(incidence, -0.05, 0.2) * (0.88 + 0.12 * Math.max(incidence, 0));
  const alpha = clampValue(((1 - distance) * IMAGE_SIZE) / 2, 0, 1);
  return [...CHANNELS.map(({ lit, dark }) => albedo * (dark + (lit - dark) * light)), alpha * 255];
}

export async function writeMoonImages(outputDirectory: string): Promise<void> {
  const getCoordinate = (index: number) => ((index + 0.5) / IMAGE_SIZE) * 2 - 1;
  for (const [phaseIndex, phaseName] of MOON_PHASE_NAMES.entries()) {
    const phaseAngle = (FULL_TURN_RADIANS * phaseIndex) / MOON_PHASE_NAMES.length;
    const pixels = new Uint8ClampedArray(IMAGE_SIZE * IMAGE_SIZE * 4);
    for (let row = 0; row < IMAGE_SIZE; row += 1) {
      for (let column = 0; column < IMAGE_SIZE; column += 1) {
        pixels.set(
          shadePixel(getCoordinate(column), -getCoordinate(row), phaseAngle),
          (row * IMAGE_SIZE + column) * 4,
        );
      }
    }
    await sharp(pixels, { raw: { width: IMAGE_SIZE, height: IMAGE_SIZE, channels: 4 } })
      .webp({ quality: 85 })
      .toFile(`${outputDirectory}/${phaseName}.webp`);
  }
}
