import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Sheet } from '@/components/Sheet';
import { Caption, Text } from '@/components/Text';
import { useTheme } from '@/contexts/useTheme';
import type { Biorhythm } from '@/domain/biorhythm';
import { isCompositeKey, PERIOD_DAYS, type RhythmKey } from '@/domain/rhythms';
import type { Disclosure } from '@/hooks/useDisclosure';
import { describeComponents } from '@/lib/descriptions';

import { MeasureChart } from './MeasureChart';

interface RhythmDetailsSheetProps {
  rhythmKey: RhythmKey;
  biorhythm: Biorhythm;
  disclosure: Disclosure;
}

export function RhythmDetailsSheet({ rhythmKey, biorhythm, disclosure }: RhythmDetailsSheetProps) {
  const { t } = useTranslation();
  const color = useTheme().seriesColors[rhythmKey];
  const formula = isCompositeKey(rhythmKey)
    ? t('analysis.compositeFormula', { components: describeComponents(t, rhythmKey) })
    : t('analysis.periodicFormula', { periodDays: PERIOD_DAYS[rhythmKey] });

  return (
    <Sheet title={t(`series.${rhythmKey}`)} disclosure={disclosure}>
      <Text className="px-1">{t(`meanings.${rhythmKey}`)}</Text>
      <MeasureChart
        measureKey={rhythmKey}
        biorhythm={biorhythm}
        points={[{ day: 0, value: biorhythm.values[rhythmKey], color, shape: 'dot' }]}
      />
      <View className="gap-1 rounded-3xl bg-surface-secondary p-4">
        <Text role="heading" className="font-medium">
          {t('analysis.calculation')}
        </Text>
        <Caption>{formula}</Caption>
      </View>
    </Sheet>
  );
}
