import { convertToIsoDate } from '@/domain/calendarDate';
import type { DateTimeDialogProps } from '@/services/dateTimeDialog.service';

// The pickers work in UTC, so that no device time zone can shift the selected value.

export function createPickerOptions({ mode, value, dateRange }: DateTimeDialogProps) {
  return {
    mode,
    timeZoneName: 'UTC',
    value: new Date(mode === 'date' ? `${value}T12:00:00Z` : `2000-01-01T${value}:00Z`),
    minimumDate: dateRange && new Date(`${dateRange.minimumDate}T12:00:00Z`),
    maximumDate: dateRange && new Date(`${dateRange.maximumDate}T12:00:00Z`),
  };
}

export function formatPickerValue(mode: DateTimeDialogProps['mode'], selection: Date): string {
  return mode === 'date' ? convertToIsoDate(selection) : selection.toISOString().slice(11, 16);
}
