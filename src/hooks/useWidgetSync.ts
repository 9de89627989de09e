import { useEffect } from 'react';

import { useAppData } from '@/contexts/useAppData';
import { useClock } from '@/contexts/useClock';
import { useServices } from '@/contexts/useServices';
import { logError } from '@/lib/logError';
import { getMoonRotationDegrees } from '@/theme/moonImages';

/** Redraws the widgets when anything that they show changes. */
export function useWidgetSync(): void {
  const { widgets, system } = useServices();
  const { profiles, settings } = useAppData();
  const clock = useClock();
  const { activeProfileId, language, paletteId } = settings;
  const moonRotationDegrees = getMoonRotationDegrees(settings);

  useEffect(() => {
    const updateWidgets = () => {
      widgets.updateWidgets().catch(logError);
    };
    updateWidgets();
    return system.subscribeToForeground(updateWidgets);
  }, [widgets, system, profiles, activeProfileId, language, paletteId, moonRotationDegrees, clock]);
}
