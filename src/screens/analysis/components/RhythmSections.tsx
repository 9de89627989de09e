import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ListSection } from '@/components/list/ListSection';
import type { Biorhythm } from '@/domain/biorhythm';
import { RHYTHM_GROUPS, type RhythmKey } from '@/domain/rhythms';
import { useDisclosure } from '@/hooks/useDisclosure';

import { RhythmDetailsSheet } from './RhythmDetails.sheet';
import { RhythmRow } from './RhythmRow';

export function RhythmSections({ biorhythm }: { biorhythm: Biorhythm }) {
  const { t } = useTranslation();
  const detailsSheet = useDisclosure();
  const [detailsKey, setDetailsKey] = useState<RhythmKey>('physical');

  const showDetails = (key: RhythmKey) => {
    setDetailsKey(key);
    detailsSheet.open();
  };

  return (
    <>
      {RHYTHM_GROUPS.map(({ kind, keys }) => (
        <ListSection key={kind} caption={t(`rhythmKinds.${kind}`)}>
          {keys.map((key) => (
            <RhythmRow
              key={key}
              rhythmKey={key}
              biorhythm={biorhythm}
              onPress={() => showDetails(key)}
            />
          ))}
        </ListSection>
      ))}
      <RhythmDetailsSheet rhythmKey={detailsKey} biorhythm={biorhythm} disclosure={detailsSheet} />
    </>
  );
}
