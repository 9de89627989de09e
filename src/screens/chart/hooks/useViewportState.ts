import { useState } from 'react';
import { type DerivedValue, useAnimatedReaction } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import type { Viewport } from '@/lib/charts/plot';
import { INITIAL_VIEWPORT } from '@/lib/charts/viewport';

/** Copies `sharedViewport` into React state, so that only the calling component renders again. */
export function useViewportState(sharedViewport: DerivedValue<Viewport>): Viewport {
  const [viewport, setViewport] = useState(INITIAL_VIEWPORT);
  useAnimatedReaction(
    () => sharedViewport.get(),
    (currentViewport, previousViewport) => {
      if (currentViewport !== previousViewport) scheduleOnRN(setViewport, currentViewport);
    },
  );
  return viewport;
}
