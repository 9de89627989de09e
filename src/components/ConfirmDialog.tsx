import { Dialog } from 'heroui-native/dialog';
import { type PropsWithChildren, useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, ScrollView, useWindowDimensions, View } from 'react-native';

import { PillButton } from './PillButton';

interface ConfirmDialogProps extends PropsWithChildren {
  isOpen: boolean;
  title: string;
  message?: string;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
  onConfirm: () => void;
  /** Called on cancellation, and after `onConfirm`. */
  onClose: () => void;
}

export function ConfirmDialog({
  isOpen,
  title,
  message,
  confirmLabel,
  cancelLabel,
  isDestructive = false,
  onConfirm,
  onClose,
  children,
}: ConfirmDialogProps) {
  const { t } = useTranslation();
  const maxHeight = useWindowDimensions().height * 0.85;

  useEffect(() => {
    if (isOpen) Keyboard.dismiss();
  }, [isOpen]);

  const confirmAndClose = () => {
    onConfirm();
    onClose();
  };

  return (
    <Dialog isOpen={isOpen} onOpenChange={onClose} className="absolute">
      <Dialog.Portal>
        <Dialog.Overlay />
        <Dialog.Content
          isSwipeable={false}
          className="w-full max-w-md gap-3 self-center"
          style={{ maxHeight }}
        >
          <ScrollView contentContainerClassName="gap-3" alwaysBounceVertical={false}>
            <View className="gap-1.5 pb-2">
              <Dialog.Title className="font-bold">{title}</Dialog.Title>
              {message && <Dialog.Description>{message}</Dialog.Description>}
            </View>
            {children}
          </ScrollView>
          <PillButton
            label={confirmLabel}
            variant={isDestructive ? 'danger' : 'primary'}
            onPress={confirmAndClose}
          />
          <PillButton
            label={cancelLabel ?? t('actions.cancel')}
            variant="tertiary"
            onPress={onClose}
          />
        </Dialog.Content>
      </Dialog.Portal>
    </Dialog>
  );
}
