import { millisecondsInDay } from 'date-fns/constants';
import { useId } from 'react';
import { View } from 'react-native';
import Svg, { Circle, ClipPath, Defs, G, Line, Path, Rect } from 'react-native-svg';

import type { Coordinates } from '@/domain/coordinates';
import { clampValue, createRange } from '@/domain/math';
import { calculateSunAltitude } from '@/domain/sun';
import { useLayoutSize } from '@/hooks/useLayoutSize';
import { createInterpolatedCurve } from '@/lib/charts/curve';
import { buildCurvePath } from '@/lib/charts/curvePath';
import { convertDayToX, convertValueToY } from '@/lib/charts/plot';
import { SKY_COLORS } from '@/theme/skyColors';

import { SunGlow } from './SunGlow';
import { CURVE_TRANSFORM, getStrokeProps } from '../charts/curveProps';

interface SunArcProps {
  coordinates: Coordinates;
  solarNoon: Date;
  /** The instant at which to draw the sun. */
  instant: Date;
  spokenSummary: string;
}

const HEIGHT = 128;
const SUN_RADIUS = 8;
const SAMPLE_COUNT = 16;
/** One day, centred on solar noon. */
const VIEWPORT = { startDay: 0, spanDays: 1 };

/** The height above the horizon plane on a unit sphere, which follows a cosine over the day. */
function calculateHeight(altitudeDegrees: number): number {
  return Math.sin((altitudeDegrees * Math.PI) / 180);
}

/** The sun's height from solar midnight to solar midnight: solid above the horizon. */
export function SunArc({ coordinates, solarNoon, instant, spokenSummary }: SunArcProps) {
  const { width, onLayout } = useLayoutSize();
  const clipId = useId();
  const plot = { width, height: HEIGHT, verticalInset: 24 };

  const altitudes = createRange(-0.5, 0.5, 1 / SAMPLE_COUNT).map((day) =>
    calculateSunAltitude(new Date(solarNoon.getTime() + day * millisecondsInDay), coordinates),
  );
  // The scale always includes the horizon, also during polar day and polar night.
  const maximumHeight = calculateHeight(Math.max(...altitudes, 5));
  const minimumHeight = calculateHeight(Math.min(...altitudes, -5));
  const convertToValue = (altitude: number) =>
    (200 * (calculateHeight(altitude) - minimumHeight)) / (maximumHeight - minimumHeight) - 100;
  const path = buildCurvePath(
    createInterpolatedCurve(altitudes.map(convertToValue), -0.5, 1 / SAMPLE_COUNT),
    VIEWPORT,
    plot,
  );
  const horizonY = convertValueToY(convertToValue(0), plot);

  const sunAltitude = calculateSunAltitude(instant, coordinates);
  const daysFromNoon = (instant.getTime() - solarNoon.getTime()) / millisecondsInDay;
  const sunX = clampValue(
    convertDayToX(daysFromNoon - Math.round(daysFromNoon), VIEWPORT, width),
    SUN_RADIUS,
    width - SUN_RADIUS,
  );
  const sunY = convertValueToY(convertToValue(sunAltitude), plot);

  return (
    <View
      accessible
      role="img"
      aria-label={spokenSummary}
      onLayout={onLayout}
      className="-mx-4 -my-3"
      style={{ height: HEIGHT }}
    >
      {width > 0 && (
        <Svg width={width} height={HEIGHT}>
          <Defs>
            <ClipPath id={clipId}>
              <Rect width={width} height={horizonY} />
            </ClipPath>
          </Defs>
          <Line
            x1={0}
            x2={width}
            y1={horizonY}
            y2={horizonY}
            stroke={SKY_COLORS.text}
            strokeOpacity={0.35}
          />
          <Path
            d={path}
            transform={CURVE_TRANSFORM}
            strokeOpacity={0.5}
            {...getStrokeProps(SKY_COLORS.text, { width: 1.5, dashPattern: [2, 5] })}
          />
          <G clipPath={`url(#${clipId})`}>
            <Path
              d={path}
              transform={CURVE_TRANSFORM}
              {...getStrokeProps(SKY_COLORS.text, { width: 2.5 })}
            />
          </G>
          {sunAltitude >= -1 ? (
            <SunGlow x={sunX} y={sunY} radius={SUN_RADIUS} />
          ) : (
            <Circle
              cx={sunX}
              cy={sunY}
              r={SUN_RADIUS - 2}
              fill={SKY_COLORS.sea}
              stroke={SKY_COLORS.sun}
              strokeWidth={2}
            />
          )}
        </Svg>
      )}
    </View>
  );
}
