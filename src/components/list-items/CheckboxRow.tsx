import type { ReactElement } from 'react';

import { CheckMark } from '../icons/CheckMark';
import { ListRow, type ListRowProps } from './ListRow';

interface CheckboxRowProps extends Omit<ListRowProps, 'leading' | 'onPress'> {
  value: boolean;
  onChange(value: boolean): void;
}

export function CheckboxRow({ value, onChange, ...rowProps }: CheckboxRowProps): ReactElement {
  return (
    <ListRow
      titleWeight="regular"
      {...rowProps}
      role="checkbox"
      aria-checked={value}
      leading={<CheckMark isChecked={value} />}
      onPress={() => onChange(!value)}
    />
  );
}
