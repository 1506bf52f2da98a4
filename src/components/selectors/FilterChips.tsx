import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import type { SingleChoiceProps } from '../inputs/option';
import { Row } from '../layout/Row';
import { SelectableChip } from './SelectableChip';

export function FilterChips<Value extends string>({
  label,
  options,
  value,
  onChange,
}: SingleChoiceProps<Value>): ReactElement {
  return (
    <Row isWrapping role="radiogroup" aria-label={label} style={styles.group}>
      {options.map(option => (
        <SelectableChip
          key={option.value}
          role="radio"
          label={option.label}
          icon={option.icon}
          isSelected={option.value === value}
          onPress={() => onChange(option.value)}
        />
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  // Each chip's tap target already includes the space between lines.
  group: { rowGap: 0 },
});
