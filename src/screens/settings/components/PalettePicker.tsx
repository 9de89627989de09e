import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { LinePlot } from '@/components/charts/LineChart';
import { Caption, DenseText } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { useTheme } from '@/contexts/useTheme';
import { PRIMARY_KEYS } from '@/domain/rhythms';
import { PALETTE_IDS } from '@/domain/settings';
import { useSettings } from '@/hooks/useSettings';
import { createRhythmCurve } from '@/lib/charts/curve';
import { getSeriesColors, PALETTES } from '@/theme/palettes';

const PREVIEW_RANGE = { startDay: 0, spanDays: 22 };
const PREVIEW_PLOT = { width: 40, height: 30, verticalInset: 3 };
/** On this day the three curves are about a third of a cycle apart. */
const PREVIEW_DAY_INDEX = 52;

export function PalettePicker() {
  const { t } = useTranslation();
  const { scheme } = useTheme();
  const { settings, changeSettings } = useSettings();

  return (
    <View className="gap-2 p-3">
      <View
        role="radiogroup"
        aria-label={t('settings.palette')}
        className="flex-row gap-1 xs:gap-1.5"
      >
        {PALETTE_IDS.map((paletteId) => {
          const seriesColors = getSeriesColors(paletteId, scheme);
          const isSelected = paletteId === settings.paletteId;
          return (
            <Touchable
              key={paletteId}
              role="radio"
              aria-checked={isSelected}
              onPress={() => changeSettings({ paletteId })}
              className={`flex-1 items-center gap-1 rounded-2xl border-2 bg-surface-secondary py-2 ${isSelected ? 'border-accent' : 'border-transparent'}`}
            >
              <LinePlot
                plot={PREVIEW_PLOT}
                viewport={PREVIEW_RANGE}
                series={PRIMARY_KEYS.map((key) => ({
                  key,
                  curve: createRhythmCurve(key, PREVIEW_DAY_INDEX, PREVIEW_RANGE),
                  color: seriesColors[key],
                  strokeStyle: { width: 2.5 },
                }))}
              />
              <DenseText size={11} className="font-medium tracking-tight">
                {t(`settings.palettes.${PALETTES[paletteId].name}`)}
              </DenseText>
            </Touchable>
          );
        })}
      </View>
      <Caption className="px-1 text-xs">{t('settings.paletteHint')}</Caption>
    </View>
  );
}
