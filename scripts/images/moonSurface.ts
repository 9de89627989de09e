import { clampValue, createRange } from '@/domain/math';

/** A point on the unit sphere: x to lunar east, y to north, z toward the observer. */
export type Vector = [x: number, y: number, z: number];

type Feature = [latitudeDegrees: number, longitudeDegrees: number, radiusDegrees: number];

/** Approximate positions of the near side's dark plains. */
const MARIA: Record<string, Feature> = {
  imbrium: [33, -16, 17],
  serenitatis: [27, 18, 11],
  tranquillitatis: [8, 31, 12.5],
  crisium: [17, 59, 8.5],
  fecunditatis: [-7, 51, 10],
  nectaris: [-15, 35, 5.5],
  vaporum: [13, 3, 5],
  nubium: [-21, -16, 10],
  humorum: [-24, -39, 6.5],
  cognitum: [-8, -23, 8],
  insularum: [7, -28, 9],
  procellarumNorth: [32, -53, 15],
  procellarumCentre: [14, -52, 16],
  procellarumSouth: [-2, -46, 11],
  frigorisWest: [57, -22, 4.5],
  frigorisCentre: [58, -3, 4],
  frigorisEast: [56, 18, 4.5],
};

const BRIGHT_CRATERS: Record<string, Feature> = {
  tycho: [-43, -11, 5],
  copernicus: [10, -20, 3.4],
  kepler: [8, -38, 2.2],
  aristarchus: [24, -47, 1.9],
  stevinus: [-32, 54, 3],
  proclus: [16, 47, 1.6],
};

function convertFeature([latitudeDegrees, longitudeDegrees, radiusDegrees]: Feature) {
  const latitude = (latitudeDegrees * Math.PI) / 180;
  const longitude = (longitudeDegrees * Math.PI) / 180;
  const center: Vector = [
    Math.cos(latitude) * Math.sin(longitude),
    Math.sin(latitude),
    Math.cos(latitude) * Math.cos(longitude),
  ];
  return { center, radius: (radiusDegrees * Math.PI) / 180 };
}

/** A repeatable pseudo-random number in [0, 1). */
function hashNumber(seed: number): number {
  const value = Math.sin(seed * 91.3458) * 47453.5453;
  return value - Math.floor(value);
}

/** A sum of plane waves in pseudo-random directions, roughly from −1 to 1. */
function sampleNoise([x, y, z]: Vector, frequency: number): number {
  let sum = 0;
  for (let index = 0; index < 16; index += 1) {
    const seed = frequency + index * 4;
    const distance =
      x * (hashNumber(seed) - 0.5) +
      y * (hashNumber(seed + 1) - 0.5) +
      z * (hashNumber(seed + 2) - 0.5);
    sum += Math.sin(2 * frequency * distance + 7 * hashNumber(seed + 3));
  }
  return sum / 6;
}

export function interpolateSmoothly(value: number, lowerEdge: number, upperEdge: number): number {
  const ratio = clampValue((value - lowerEdge) / (upperEdge - lowerEdge), 0, 1);
  return ratio * ratio * (3 - 2 * ratio);
}

const maria = Object.values(MARIA).map(convertFeature);
const brightCraters = Object.values(BRIGHT_CRATERS).map(convertFeature);
const smallCraters = createRange(1, 130).map((seed) =>
  convertFeature([
    hashNumber(seed) ** 1.5 * 150 - 75,
    hashNumber(seed + 0.3) * 170 - 85,
    0.8 + 2.6 * hashNumber(seed + 0.6) ** 3,
  ]),
);

/** The brightness of the surface at `point`, from 0 to 1. */
export function calculateAlbedo(point: Vector): number {
  const getDistance = (center: Vector) =>
    Math.hypot(point[0] - center[0], point[1] - center[1], point[2] - center[2]);
  const outlineNoise = 0.05 * sampleNoise(point, 13) + 0.035 * sampleNoise(point, 33);
  const mareCoverage = maria.reduce(
    (sum, { center, radius }) =>
      sum +
      1 -
      interpolateSmoothly(getDistance(center) + outlineNoise, radius - 0.06, radius + 0.11),
    0,
  );

  let albedo = 0.9 - 0.28 * Math.min(mareCoverage, 1);
  albedo +=
    0.035 * sampleNoise(point, 9) + 0.025 * sampleNoise(point, 27) + 0.018 * sampleNoise(point, 85);
  for (const { center, radius } of brightCraters) {
    albedo += 0.2 * Math.exp(-((getDistance(center) / radius) ** 2));
  }
  for (const { center, radius } of smallCraters) {
    const relativeDistance = getDistance(center) / radius;
    const rim = Math.exp(-(((relativeDistance - 1) / 0.25) ** 2));
    const floor = 1 - interpolateSmoothly(relativeDistance, 0.6, 0.95);
    albedo += (0.05 * rim - 0.07 * floor) * (1 - 0.7 * mareCoverage);
  }
  return clampValue(albedo, 0, 1);
}
