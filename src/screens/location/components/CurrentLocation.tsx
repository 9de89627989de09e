import { useTranslation } from 'react-i18next';

import { CardHeader, ContentCard } from '@/components/ContentCard';
import { PillButton } from '@/components/PillButton';
import { EMPTY_LOCATION_SETTINGS } from '@/domain/settings';
import { useLocation } from '@/hooks/useLocation';
import { useSettings } from '@/hooks/useSettings';

export function CurrentLocation() {
  const { t } = useTranslation();
  const { changeSettings } = useSettings();
  const location = useLocation();
  if (!location) return null;

  return (
    <ContentCard>
      <CardHeader title={location.fullName} caption={t('location.current')} />
      <PillButton
        variant="tertiary"
        label={t('location.clear')}
        onPress={() => changeSettings(EMPTY_LOCATION_SETTINGS)}
      />
    </ContentCard>
  );
}
