import type { IsoDate } from '@/domain/calendarDate';

/** The dialog is open while it is mounted. */
export interface DateTimeDialogProps {
  mode: 'date' | 'time';
  title: string;
  /** `YYYY-MM-DD` in date mode and `HH:mm` in time mode. */
  value: string;
  dateRange?: { minimumDate: IsoDate; maximumDate: IsoDate };
  onConfirm: (value: string) => void;
  /** Called on cancellation, and after `onConfirm`. */
  onClose: () => void;
}
