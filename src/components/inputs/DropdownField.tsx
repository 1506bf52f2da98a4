import { type ReactElement, useEffect, useRef, useState } from 'react';
import { View } from 'react-native';
import type { IDropdownRef } from 'react-native-element-dropdown';

import { useIsModalSuspended } from '../sheets/useIsModalSuspended';
import { useModalReservation } from '../sheets/useModalPresentation';
import { DropdownList, type DropdownListOptions } from './DropdownList';
import type { Option } from './option';
import { PickerField, type PickerFieldOptions } from './PickerField';

export interface DropdownFieldProps<Value extends string>
  extends PickerFieldOptions, DropdownListOptions<Value> {
  /** Shown for an initial `value` that is not among `options`. */
  valueLabel?: string;
  onChange(value: Value, option: Option<Value>): void;
}

export function DropdownField<Value extends string>({
  options,
  value,
  valueLabel,
  onChange,
  onSearchChange,
  onEndReached,
  isLoading,
  emptyMessage,
  ...fieldProps
}: DropdownFieldProps<Value>): ReactElement {
  const listRef = useRef<IDropdownRef>(null);
  const [isOpen, setIsOpen] = useState(false);
  // Server-side search replaces `options`, which can drop the chosen one.
  const [chosenOption, setChosenOption] = useState<Option<Value>>();
  const selectedOption = [...options, chosenOption].find(option => option?.value === value);
  const isSuspended = useIsModalSuspended();
  useModalReservation(isOpen);

  useEffect(() => {
    if (isOpen && isSuspended) {
      listRef.current?.close();
    }
  }, [isOpen, isSuspended]);

  return (
    <View>
      <DropdownList
        ref={listRef}
        title={fieldProps.label}
        options={options}
        value={value}
        onSearchChange={onSearchChange}
        onEndReached={onEndReached}
        isLoading={isLoading}
        emptyMessage={emptyMessage}
        onOpenChange={setIsOpen}
        onSelect={option => {
          setChosenOption(option);
          onChange(option.value, option);
        }}
      />
      <PickerField
        {...fieldProps}
        hasChevron
        valueText={value ? (selectedOption?.label ?? valueLabel) : undefined}
        isOpen={isOpen}
        onOpen={() => listRef.current?.open()}
      />
    </View>
  );
}
