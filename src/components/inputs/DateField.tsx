import Calendar from 'lucide-react-native/icons/calendar';
import { type ReactElement, useState } from 'react';

import { useFormatters } from '../../hooks/useFormatters';
import { DatePicker, type DatePickerOptions } from './DatePicker';
import { PickerField, type PickerFieldOptions } from './PickerField';

export type DateFieldProps = PickerFieldOptions & DatePickerOptions;

export function DateField({
  value,
  minimumDate,
  maximumDate,
  onChange,
  ...fieldProps
}: DateFieldProps): ReactElement {
  const { formatDate } = useFormatters();
  const [isOpen, setIsOpen] = useState(false);

  return (
    <>
      <PickerField
        icon={Calendar}
        {...fieldProps}
        valueText={value ? formatDate(value) : undefined}
        isOpen={isOpen}
        onOpen={() => setIsOpen(true)}
      />
      {isOpen && (
        <DatePicker
          title={fieldProps.label}
          value={value}
          minimumDate={minimumDate}
          maximumDate={maximumDate}
          onChange={onChange}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
