import CalendarSearch from 'lucide-react-native/icons/calendar-search';
import { useTranslation } from 'react-i18next';

import { useServices } from '@/contexts/useServices';
import { useDisclosure } from '@/hooks/useDisclosure';
import type { DateSelection } from '@/hooks/useSelectedDate';

import { IconButton } from '../IconButton';

export function GoToDateButton({ selection }: { selection: DateSelection }) {
  const { t } = useTranslation();
  const { DateTimeDialog } = useServices();
  const dialog = useDisclosure();
  const { date, minimumDate, maximumDate, selectDate } = selection;

  return (
    <>
      <IconButton icon={CalendarSearch} label={t('dates.goToDate')} onPress={dialog.open} />
      {dialog.isOpen && (
        <DateTimeDialog
          mode="date"
          title={t('dates.goToDate')}
          value={date}
          dateRange={{ minimumDate, maximumDate }}
          onConfirm={selectDate}
          onClose={dialog.close}
        />
      )}
    </>
  );
}
