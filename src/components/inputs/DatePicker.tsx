import type { ReactElement } from 'react';

import { useDevice } from '../../device/device-context';
import { toCalendarDate, toLocalDate } from '../../services/format/calendar';

/** Dates are local calendar dates, formatted `YYYY-MM-DD`. */
export interface DatePickerOptions {
  /** Null or empty while no date is chosen. */
  value: string | null;
  minimumDate?: string;
  maximumDate?: string;
  onChange(value: string): void;
}

interface DatePickerProps extends DatePickerOptions {
  title: string;
  onClose(): void;
}

/** The device's date picker, which is open while this component is mounted. */
export function DatePicker({
  title,
  value,
  minimumDate,
  maximumDate,
  onChange,
  onClose,
}: DatePickerProps): ReactElement {
  const { DateTimePicker } = useDevice();

  return (
    <DateTimePicker
      mode="date"
      title={title}
      value={toLocalDate(value || minimumDate || toCalendarDate(Date.now()))}
      minimumDate={minimumDate ? toLocalDate(minimumDate) : undefined}
      maximumDate={maximumDate ? toLocalDate(maximumDate) : undefined}
      onConfirm={date => {
        onClose();
        onChange(toCalendarDate(date));
      }}
      onDismiss={onClose}
    />
  );
}
