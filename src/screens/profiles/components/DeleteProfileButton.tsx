import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ConfirmDialog } from '@/components/ConfirmDialog';
import { PillButton } from '@/components/PillButton';
import { useDisclosure } from '@/hooks/useDisclosure';

export function DeleteProfileButton({ name, onDelete }: { name: string; onDelete: () => void }) {
  const { t } = useTranslation();
  const dialog = useDisclosure();

  return (
    <View className="pt-2">
      <PillButton variant="danger-soft" label={t('editor.deleteProfile')} onPress={dialog.open} />
      <ConfirmDialog
        isOpen={dialog.isOpen}
        isDestructive
        title={t('editor.deleteTitle', { name })}
        message={t('editor.deleteMessage')}
        confirmLabel={t('editor.delete')}
        onConfirm={onDelete}
        onClose={dialog.close}
      />
    </View>
  );
}
