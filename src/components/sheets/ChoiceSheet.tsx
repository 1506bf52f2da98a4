import type { ReactElement } from 'react';

import type { Option } from '../inputs/option';
import { ListGroup } from '../list-items/ListGroup';
import { OptionRow } from '../list-items/OptionRow';
import { BottomSheet, type SheetProps } from './BottomSheet';

interface ChoiceSheetProps<Value extends string> extends SheetProps {
  options: readonly Option<Value>[];
  /** The current choice. When omitted, the options are actions. */
  value?: Value | null;
  /** Called after `onClose`. */
  onSelect(value: Value): void;
}

export function ChoiceSheet<Value extends string>({
  options,
  value,
  onSelect,
  ...sheetProps
}: ChoiceSheetProps<Value>): ReactElement {
  const isActionList = value === undefined;

  return (
    <BottomSheet {...sheetProps}>
      <ListGroup>
        {options.map(option => (
          <OptionRow
            key={option.value}
            option={option}
            isSelected={option.value === value}
            role={isActionList ? 'button' : 'radio'}
            aria-checked={isActionList ? undefined : option.value === value}
            hasChevron={isActionList}
            onPress={() => {
              sheetProps.onClose();
              onSelect(option.value);
            }}
          />
        ))}
      </ListGroup>
    </BottomSheet>
  );
}
