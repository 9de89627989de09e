import { Image } from 'expo-image';
import { useTranslation } from 'react-i18next';

import { useAppData } from '@/contexts/useAppData';
import type { MoonPhaseName } from '@/domain/moon';
import { getMoonRotationDegrees, MOON_IMAGES } from '@/theme/moonImages';

export function MoonImage({ phaseName, size }: { phaseName: MoonPhaseName; size: number }) {
  const { t } = useTranslation();
  const rotationDegrees = getMoonRotationDegrees(useAppData().settings);
  return (
    <Image
      source={MOON_IMAGES[phaseName]}
      accessibilityLabel={t(`moon.phases.${phaseName}`)}
      style={{ width: size, height: size, transform: [{ rotate: `${rotationDegrees}deg` }] }}
    />
  );
}
