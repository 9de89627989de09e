import Clock from 'lucide-react-native/icons/clock';
import X from 'lucide-react-native/icons/x';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { FormLabel } from '@/components/FormInput';
import { IconButton } from '@/components/IconButton';
import { Caption, Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { useFormatter } from '@/contexts/useFormatter';
import { useServices } from '@/contexts/useServices';
import { useTheme } from '@/contexts/useTheme';
import type { TimeOfDay } from '@/domain/timeZone';
import { useDisclosure } from '@/hooks/useDisclosure';

interface BirthTimeFieldProps {
  time: TimeOfDay | null;
  onChange: (time: TimeOfDay | null) => void;
}

export function BirthTimeField({ time, onChange }: BirthTimeFieldProps) {
  const { t } = useTranslation();
  const { DateTimeDialog } = useServices();
  const { formatTime } = useFormatter();
  const { colors } = useTheme();
  const dialog = useDisclosure();
  const label = t('editor.birthTime');
  const timeText = time ? formatTime(time) : t('editor.notSet');

  return (
    <View className="gap-1.5">
      <FormLabel label={label} isOptional />
      <View className="flex-row items-center gap-2">
        <Touchable
          aria-label={`${label}: ${timeText}`}
          onPress={dialog.open}
          className="min-h-12 flex-1 flex-row items-center gap-2 rounded-2xl border-[1.5px] border-border bg-field px-3"
        >
          <Text className={`flex-1 ${time ? '' : 'text-muted'}`}>{timeText}</Text>
          <Clock size={18} color={colors.muted} />
        </Touchable>
        {time && (
          <IconButton icon={X} label={t('editor.clearBirthTime')} onPress={() => onChange(null)} />
        )}
      </View>
      <Caption className="px-1.5 text-xs">{t('editor.birthTimeHint')}</Caption>
      {dialog.isOpen && (
        <DateTimeDialog
          mode="time"
          title={label}
          value={time ?? '12:00'}
          onConfirm={onChange}
          onClose={dialog.close}
        />
      )}
    </View>
  );
}
