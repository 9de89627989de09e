import type { PropsWithChildren, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { SeriesBadge } from '@/components/rhythms/SeriesIcon';
import { Text } from '@/components/Text';
import type { PrimaryKey } from '@/domain/rhythms';

/** A list entry that is headed by a rhythm's icon and name. */
export function RhythmBlock({
  rhythmKey,
  status,
  children,
}: PropsWithChildren<{ rhythmKey: PrimaryKey; status?: ReactNode }>) {
  const { t } = useTranslation();
  return (
    <View className="gap-2 p-4">
      <View className="flex-row flex-wrap items-center gap-x-2.5 gap-y-1">
        <SeriesBadge seriesKey={rhythmKey} />
        <Text role="heading" className="grow font-medium">
          {t(`series.${rhythmKey}`)}
        </Text>
        {status}
      </View>
      {children}
    </View>
  );
}
