import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { useEffect, useEffectEvent } from 'react';

import { useFormatter } from '@/contexts/useFormatter';
import { logError } from '@/lib/logError';
import type { DateTimeDialogProps } from '@/services/dateTimeDialog.service';

import { createPickerOptions, formatPickerValue } from './pickerOptions';

export function AndroidDateTimeDialog(props: DateTimeDialogProps) {
  const { mode, onConfirm, onClose } = props;
  const { uses24HourClock } = useFormatter();

  const openPicker = useEffectEvent(() => {
    DateTimePickerAndroid.open({
      ...createPickerOptions(props),
      is24Hour: uses24HourClock,
      onValueChange: (_event, selection) => {
        onConfirm(formatPickerValue(mode, selection));
        onClose();
      },
      onDismiss: onClose,
      onError: (error) => {
        logError(error);
        onClose();
      },
    });
  });

  useEffect(() => {
    openPicker();
    return () => {
      DateTimePickerAndroid.dismiss(mode).catch(logError);
    };
  }, [mode]);

  return null;
}
