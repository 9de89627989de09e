import UserPlus from 'lucide-react-native/icons/user-plus';
import { useTranslation } from 'react-i18next';

import { ScreenLayout } from '@/layouts/Screen.layout';

import { EmptyState } from '../EmptyState';
import { AddProfileButton } from './AddProfileButton';

/** Replaces a screen that needs a profile after the last profile has been deleted. */
export function NoProfiles({ screenTitle }: { screenTitle: string }) {
  const { t } = useTranslation();
  return (
    <ScreenLayout title={screenTitle} footer={<AddProfileButton />}>
      <EmptyState icon={UserPlus} title={t('firstRun.title')} message={t('firstRun.message')} />
    </ScreenLayout>
  );
}
