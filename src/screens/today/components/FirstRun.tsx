import Lock from 'lucide-react-native/icons/lock';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { EmptyState } from '@/components/EmptyState';
import { PillButton } from '@/components/PillButton';
import { AddProfileButton } from '@/components/profiles/AddProfileButton';
import { Caption } from '@/components/Text';
import { useTheme } from '@/contexts/useTheme';

import { SeascapeIllustration } from './SeascapeIllustration';

export function FirstRun({ onRestore }: { onRestore: () => void }) {
  const { t } = useTranslation();
  const { colors } = useTheme();

  return (
    <>
      <SeascapeIllustration />
      <EmptyState title={t('firstRun.title')} message={t('firstRun.message')} />
      <View className="gap-3">
        <View className="flex-row items-center justify-center gap-1.5">
          <Lock size={14} color={colors.muted} />
          <Caption className="shrink">{t('firstRun.privacy')}</Caption>
        </View>
        <AddProfileButton />
        <PillButton variant="tertiary" label={t('backup.restore')} onPress={onRestore} />
      </View>
    </>
  );
}
