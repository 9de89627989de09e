import type { PropsWithChildren } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Svg, { Line } from 'react-native-svg';

import type { Syzygy } from '@/domain/moon';
import type { StrokeStyle } from '@/theme/series';
import { SYZYGY_COLORS } from '@/theme/skyColors';

import { Text } from '../Text';
import { getStrokeProps } from './curveProps';

export function Legend({ children }: PropsWithChildren) {
  const { t } = useTranslation();
  return (
    <View
      role="group"
      aria-label={t('chart.legend')}
      className="flex-row flex-wrap justify-center gap-x-3.5 gap-y-1.5"
    >
      {children}
    </View>
  );
}

/** `children` are the symbol that `label` explains. */
export function LegendItem({ label, children }: PropsWithChildren<{ label: string }>) {
  return (
    <View className="max-w-full flex-row items-center gap-1.5">
      {children}
      <Text className="shrink text-xs text-muted">{label}</Text>
    </View>
  );
}

export function StrokeSample({ color, strokeStyle }: { color: string; strokeStyle: StrokeStyle }) {
  return (
    <Svg width={24} height={6}>
      <Line x1={2} x2={22} y1={3} y2={3} {...getStrokeProps(color, strokeStyle, 1)} />
    </Svg>
  );
}

export function RingSymbol({ color }: { color: string }) {
  return <View className="size-2.5 rounded-full border-2" style={{ borderColor: color }} />;
}

export function SyzygySymbol({ phaseName }: Pick<Syzygy, 'phaseName'>) {
  return (
    <View
      className="size-2.5 rounded-full border border-muted"
      style={{ backgroundColor: SYZYGY_COLORS[phaseName] }}
    />
  );
}

export function SyzygyLegendItems() {
  const { t } = useTranslation();
  return (['new', 'full'] as const).map((phaseName) => (
    <LegendItem key={phaseName} label={t(`moon.phases.${phaseName}`)}>
      <SyzygySymbol phaseName={phaseName} />
    </LegendItem>
  ));
}
