import Clock from 'lucide-react-native/icons/clock';
import { type ReactElement, useState } from 'react';

import { useDevice } from '../../device/device-context';
import { useFormatters } from '../../hooks/useFormatters';
import { toClockTime, toLocalDate } from '../../services/format/calendar';
import { PickerField, type PickerFieldOptions } from './PickerField';

// Every wall-clock time exists on this date, unlike on a day when daylight saving starts.
const REFERENCE_DATE = '2024-01-03';
const DEFAULT_TIME = '09:00';

export interface TimeFieldProps extends PickerFieldOptions {
  /** Wall-clock time as `HH:mm`; null or empty while none is chosen. */
  value: string | null;
  onChange(value: string): void;
}

export function TimeField({ value, onChange, ...fieldProps }: TimeFieldProps): ReactElement {
  const { DateTimePicker } = useDevice();
  const { formatTime } = useFormatters();
  const [isOpen, setIsOpen] = useState(false);
  const time = toLocalDate(REFERENCE_DATE, value || DEFAULT_TIME);

  return (
    <>
      <PickerField
        icon={Clock}
        {...fieldProps}
        valueText={value ? formatTime(time) : undefined}
        isOpen={isOpen}
        onOpen={() => setIsOpen(true)}
      />
      {isOpen && (
        <DateTimePicker
          mode="time"
          title={fieldProps.label}
          value={time}
          onConfirm={date => {
            setIsOpen(false);
            onChange(toClockTime(date));
          }}
          onDismiss={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
