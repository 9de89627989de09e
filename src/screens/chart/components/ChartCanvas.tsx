import { StyleSheet } from 'react-native';
import Svg, { G, Line } from 'react-native-svg';

import { ReferenceLine } from '@/components/charts/ChartMarks';
import { CURVE_TRANSFORM } from '@/components/charts/curveProps';
import { useAppData } from '@/contexts/useAppData';
import { useClock } from '@/contexts/useClock';
import { useTheme } from '@/contexts/useTheme';
import { addCalendarDays, countDays } from '@/domain/calendarDate';
import { calculateMoonPhaseOnDate, findSyzygies } from '@/domain/moon';
import { isPrimaryKey } from '@/domain/rhythms';
import { createMoonCurve, createRhythmCurve } from '@/lib/charts/curve';
import { createCriticalMarks } from '@/lib/charts/marks';
import { convertValueToY } from '@/lib/charts/plot';
import { FIRST_DAY, FULL_RANGE, LAST_DAY } from '@/lib/charts/viewport';
import { SYZYGY_COLORS } from '@/theme/skyColors';

import { AnimatedCurve, AnimatedMarks, TodayBand } from './AnimatedShapes';
import type { GeometryProps, LayerProps } from './layerProps';

const GRID_VALUES = [100, 50, -50, -100];

function MoonLayer(geometry: GeometryProps) {
  const { today, timeZone } = useClock();
  const { seriesColors } = useTheme();
  const curve = createMoonCurve(calculateMoonPhaseOnDate(today, timeZone).ageDays, FULL_RANGE);
  const syzygies = findSyzygies(
    addCalendarDays(today, FIRST_DAY),
    addCalendarDays(today, LAST_DAY),
    timeZone,
  );

  return (
    <>
      <AnimatedCurve seriesKey="moon" curve={curve} {...geometry} />
      {(['new', 'full'] as const).map((phaseName) => (
        <AnimatedMarks
          key={phaseName}
          marks={syzygies
            .filter((syzygy) => syzygy.phaseName === phaseName)
            .map(({ date }) => ({
              day: countDays(today, date),
              value: phaseName === 'full' ? 100 : -100,
            }))}
          fill={SYZYGY_COLORS[phaseName]}
          stroke={seriesColors.moon}
          {...geometry}
        />
      ))}
    </>
  );
}

/** One SVG of the plot's size: Android rasterizes an SVG whole, so a wide one would not scale. */
export function ChartCanvas({ plot, viewport, todayIndex, rhythmKeys }: LayerProps) {
  const { colors, seriesColors } = useTheme();
  const { showMoonLine } = useAppData().settings;
  const geometry = { plot, viewport };
  // The primary rhythms are drawn last, on top of the others.
  const paintOrder = [...rhythmKeys].reverse();

  return (
    <Svg width={plot.width} height={plot.height} style={StyleSheet.absoluteFill}>
      {GRID_VALUES.map((value) => {
        const y = convertValueToY(value, plot);
        return <Line key={value} x1={0} x2={plot.width} y1={y} y2={y} stroke={colors.border} />;
      })}
      <ReferenceLine plot={plot} />
      <TodayBand {...geometry} />
      <G transform={CURVE_TRANSFORM}>
        {showMoonLine && <MoonLayer {...geometry} />}
        {paintOrder.map((key) => (
          <AnimatedCurve
            key={key}
            seriesKey={key}
            curve={createRhythmCurve(key, todayIndex, FULL_RANGE)}
            {...geometry}
          />
        ))}
        {paintOrder.filter(isPrimaryKey).map((key) => (
          <AnimatedMarks
            key={key}
            marks={createCriticalMarks(key, key, todayIndex, FULL_RANGE)}
            fill={colors.surface}
            stroke={seriesColors[key]}
            {...geometry}
          />
        ))}
      </G>
    </Svg>
  );
}
