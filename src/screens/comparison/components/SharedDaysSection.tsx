import CircleAlert from 'lucide-react-native/icons/circle-alert';
import TrendingUp from 'lucide-react-native/icons/trending-up';
import { useTranslation } from 'react-i18next';

import { ListRow } from '@/components/list/ListRow';
import { ListSection } from '@/components/list/ListSection';
import { useClock } from '@/contexts/useClock';
import { useFormatter } from '@/contexts/useFormatter';
import type { IsoDate } from '@/domain/calendarDate';
import { findNextSharedCriticalDate, findNextSharedHighDate } from '@/domain/compatibility';
import { describeRelativeDate } from '@/lib/descriptions';

import type { ProfilePair } from '../hooks/useComparedProfiles';

export function SharedDaysSection({ pair: { first, second } }: { pair: ProfilePair }) {
  const { t } = useTranslation();
  const { today } = useClock();
  const { formatShortWeekdayDate } = useFormatter();

  const describeDate = (date: IsoDate | null) =>
    date
      ? `${formatShortWeekdayDate(date)} · ${describeRelativeDate(t, date, today)}`
      : t('comparison.noneWithinYear');

  return (
    <ListSection caption={t('comparison.sharedDays')}>
      <ListRow
        icon={TrendingUp}
        title={describeDate(findNextSharedHighDate(first.birthDate, second.birthDate, today))}
        description={t('comparison.sharedHigh')}
      />
      <ListRow
        icon={CircleAlert}
        title={describeDate(findNextSharedCriticalDate(first.birthDate, second.birthDate, today))}
        description={t('comparison.sharedCritical')}
      />
    </ListSection>
  );
}
