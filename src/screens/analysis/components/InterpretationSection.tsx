import { useTranslation } from 'react-i18next';

import { ListSection } from '@/components/list/ListSection';
import { StatusChip } from '@/components/StatusChip';
import { Caption } from '@/components/Text';
import { type Biorhythm, getBand } from '@/domain/biorhythm';
import { PRIMARY_KEYS } from '@/domain/rhythms';
import { formatValue } from '@/lib/numberFormat';

import { RhythmBlock } from './RhythmBlock';

export function InterpretationSection({ biorhythm }: { biorhythm: Biorhythm }) {
  const { t } = useTranslation();
  return (
    <ListSection caption={t('analysis.meaning')}>
      {PRIMARY_KEYS.map((key) => {
        const band = getBand(key, biorhythm.dayIndex);
        const label = `${t(`bands.${band}`)} · ${formatValue(biorhythm.values[key])}`;
        return (
          <RhythmBlock
            key={key}
            rhythmKey={key}
            status={
              <StatusChip label={label} color={band === 'critical' ? 'warning' : 'default'} />
            }
          >
            <Caption>{t(`interpretations.${key}.${band}`)}</Caption>
          </RhythmBlock>
        );
      })}
    </ListSection>
  );
}
