import DateTimePicker from '@react-native-community/datetimepicker';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ConfirmDialog } from '@/components/ConfirmDialog';
import { useTheme } from '@/contexts/useTheme';
import type { DateTimeDialogProps } from '@/services/dateTimeDialog.service';

import { createPickerOptions, formatPickerValue } from './pickerOptions';

export function IosDateTimeDialog(props: DateTimeDialogProps) {
  const { mode, title, onConfirm, onClose } = props;
  const { t } = useTranslation();
  const { scheme } = useTheme();
  const [value, setValue] = useState(props.value);

  return (
    <ConfirmDialog
      isOpen
      title={title}
      confirmLabel={t('actions.done')}
      onConfirm={() => onConfirm(value)}
      onClose={onClose}
    >
      <View className="items-center">
        <DateTimePicker
          {...createPickerOptions({ ...props, value })}
          display="spinner"
          themeVariant={scheme}
          onValueChange={(_event, selection) => setValue(formatPickerValue(mode, selection))}
        />
      </View>
    </ConfirmDialog>
  );
}
