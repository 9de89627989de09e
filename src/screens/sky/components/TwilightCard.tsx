import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ContentCard } from '@/components/ContentCard';
import { useTwilightRows } from '@/components/sky/useTwilightRows';
import { TableHeader, TableRow } from '@/components/Table';
import { Caption, Title } from '@/components/Text';
import type { SunDay } from '@/hooks/useSunDay';
import { TWILIGHT_COLORS } from '@/theme/skyColors';

export function TwilightCard({ sunDay }: { sunDay: SunDay }) {
  const { t } = useTranslation();
  const rows = useTwilightRows(sunDay);
  const isPolarDay = sunDay.sunTimes.polar === 'day';

  return (
    <ContentCard className="gap-3">
      <TableHeader
        title={<Title>{t('twilight.title')}</Title>}
        columnNames={[t('twilight.dawn'), t('twilight.dusk')]}
      />
      {rows.map(({ key, name, dawn, dusk, absenceNote, spokenLabel }) => (
        <View key={key} className="gap-0.5">
          <TableRow
            symbol={
              <View
                className="h-5 w-2 rounded-full"
                style={{ backgroundColor: TWILIGHT_COLORS[key] }}
              />
            }
            label={name}
            cells={[dawn, dusk]}
            spokenLabel={spokenLabel}
          />
          {!isPolarDay && absenceNote && <Caption className="pl-4 text-xs">{absenceNote}</Caption>}
        </View>
      ))}
      {isPolarDay && <Caption>{t('sky.polar.day')}</Caption>}
    </ContentCard>
  );
}
