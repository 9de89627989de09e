import { useRef } from 'react';
import { useTranslation } from 'react-i18next';

import { ConfirmDialog } from '@/components/ConfirmDialog';
import { useTheme } from '@/contexts/useTheme';
import type { DateTimeDialogProps } from '@/services/dateTimeDialog.service';

export function BrowserDateTimeDialog({
  mode,
  title,
  value,
  dateRange,
  onConfirm,
  onClose,
}: DateTimeDialogProps) {
  const { t } = useTranslation();
  const { scheme } = useTheme();
  const inputRef = useRef<HTMLInputElement>(null);

  const confirmValidValue = () => {
    if (inputRef.current?.checkValidity()) onConfirm(inputRef.current.value);
  };

  return (
    <ConfirmDialog
      isOpen
      title={title}
      confirmLabel={t('actions.done')}
      onConfirm={confirmValidValue}
      onClose={onClose}
    >
      <input
        ref={inputRef}
        required
        type={mode}
        aria-label={title}
        defaultValue={value}
        min={dateRange?.minimumDate}
        max={dateRange?.maximumDate}
        className="min-h-12 rounded-2xl bg-default px-4 font-normal text-base text-foreground"
        style={{ colorScheme: scheme }}
      />
    </ConfirmDialog>
  );
}
