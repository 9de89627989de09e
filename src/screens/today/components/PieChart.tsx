import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useAnimatedProps } from 'react-native-reanimated';
import Svg, { Circle, G, Path } from 'react-native-svg';

import { AnimatedPath } from '@/components/charts/AnimatedPath';
import { useAnimatedNumber } from '@/components/charts/useAnimatedNumber';
import { DenseText } from '@/components/Text';
import { useTheme } from '@/contexts/useTheme';
import type { Biorhythm } from '@/domain/biorhythm';
import { FULL_TURN_RADIANS } from '@/domain/math';
import type { MoonPhase } from '@/domain/moon';
import type { RhythmKey } from '@/domain/rhythms';
import { buildSectorPath, type Sector } from '@/lib/charts/arcPath';
import { describeBiorhythm, describeMoonPhase, joinParts } from '@/lib/descriptions';
import { formatValue } from '@/lib/numberFormat';
import type { SeriesKey } from '@/theme/series';

const VIEW_BOX = '-132 -132 264 264';
const HUB_RADIUS = 50;
const RIM_RADIUS = 128;
/** A stroke in the fill colour rounds the corners and keeps an empty slice visible. */
const CORNER_STROKE_WIDTH = 7;
const GAP_WIDTH = 4;

interface PieSliceProps {
  seriesKey: SeriesKey;
  /** 0 at the hub, 1 at the rim. */
  fillRatio: number;
  index: number;
  sliceCount: number;
}

function PieSlice({ seriesKey, fillRatio, index, sliceCount }: PieSliceProps) {
  const color = useTheme().seriesColors[seriesKey];
  const animatedRatio = useAnimatedNumber(fillRatio);
  const sliceAngle = FULL_TURN_RADIANS / sliceCount;
  const sector: Sector = {
    startAngle: (index - 0.5) * sliceAngle,
    endAngle: (index + 0.5) * sliceAngle,
    innerRadius: HUB_RADIUS,
    edgeInset: (CORNER_STROKE_WIDTH + GAP_WIDTH) / 2,
  };
  const animatedProps = useAnimatedProps(() => ({
    d: buildSectorPath(sector, HUB_RADIUS + animatedRatio.get() * (RIM_RADIUS - HUB_RADIUS)),
  }));
  const paint = {
    fill: color,
    stroke: color,
    strokeWidth: CORNER_STROKE_WIDTH,
    strokeLinejoin: 'round',
  } as const;

  return (
    <>
      <G opacity={0.15}>
        <Path d={buildSectorPath(sector, RIM_RADIUS)} {...paint} />
      </G>
      <AnimatedPath animatedProps={animatedProps} {...paint} />
    </>
  );
}

interface PieChartProps {
  biorhythm: Biorhythm;
  rhythmKeys: readonly RhythmKey[];
  moonPhase: MoonPhase | null;
}

/** Values can be negative, so slices have equal angles and the radius carries the value. */
export function PieChart({ biorhythm, rhythmKeys, moonPhase }: PieChartProps) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const slices = [
    ...rhythmKeys.map((key) => ({
      seriesKey: key,
      fillRatio: (biorhythm.values[key] + 100) / 200,
    })),
    ...(moonPhase ? [{ seriesKey: 'moon', fillRatio: moonPhase.illumination / 100 } as const] : []),
  ];
  const values = joinParts([
    describeBiorhythm(t, biorhythm, rhythmKeys),
    moonPhase && describeMoonPhase(t, moonPhase),
  ]);

  return (
    <View
      accessible
      role="img"
      aria-label={t('today.pieSummary', { values })}
      className="size-62 items-center justify-center self-center xs:size-66"
    >
      <Svg width="100%" height="100%" viewBox={VIEW_BOX} style={StyleSheet.absoluteFill}>
        {slices.map((slice, index) => (
          <PieSlice key={slice.seriesKey} {...slice} index={index} sliceCount={slices.length} />
        ))}
        <Circle
          r={(HUB_RADIUS + RIM_RADIUS + CORNER_STROKE_WIDTH) / 2}
          fill="none"
          stroke={colors.foreground}
          strokeOpacity={0.45}
          strokeDasharray={[3, 4]}
        />
      </Svg>
      <DenseText size={25} className="font-bold tabular-nums">
        {formatValue(biorhythm.average)}
      </DenseText>
      <DenseText size={11} className="-mt-1 text-muted">
        {t('series.average')}
      </DenseText>
    </View>
  );
}
