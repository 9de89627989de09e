import type { PropsWithChildren } from 'react';
import Animated, { type DerivedValue, useAnimatedStyle } from 'react-native-reanimated';

import { clampValue } from '@/domain/math';
import { convertDayToX, type Viewport } from '@/lib/charts/plot';

interface DayColumnProps extends PropsWithChildren {
  day: number;
  width: number;
  plotWidth: number;
  viewport: DerivedValue<Viewport>;
  /** The distance in days to the neighbouring columns, if the column is one of a series. */
  stepDays?: number;
  /** The column fades out when its centre is closer than this to an edge of the plot. */
  edgeMargin: number;
}

const FADE_DISTANCE = 6;

/** A full-height view that stays centred on `day`. It moves on the UI thread. */
export function DayColumn({
  day,
  width,
  plotWidth,
  viewport,
  stepDays,
  edgeMargin,
  children,
}: DayColumnProps) {
  const animatedStyle = useAnimatedStyle(() => {
    const x = convertDayToX(day, viewport.get(), plotWidth);
    const edgeOpacity = clampValue(
      (Math.min(x, plotWidth - x) - edgeMargin) / FADE_DISTANCE + 1,
      0,
      1,
    );
    // While zooming out, hide as many columns as needed until React renders a larger step.
    const widthDays = (width * viewport.get().spanDays) / plotWidth;
    const isSkipped =
      stepDays !== undefined && day % (Math.ceil(widthDays / stepDays) * stepDays) !== 0;
    return { opacity: isSkipped ? 0 : edgeOpacity, transform: [{ translateX: x - width / 2 }] };
  });

  return (
    <Animated.View
      style={[
        {
          position: 'absolute',
          top: 0,
          bottom: 0,
          width,
          alignItems: 'center',
          pointerEvents: 'none',
        },
        animatedStyle,
      ]}
    >
      {children}
    </Animated.View>
  );
}
