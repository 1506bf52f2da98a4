import type { ReactElement } from 'react';

import { CheckMark } from '../icons/CheckMark';
import type { Option } from '../inputs/option';
import { ListRow, type ListRowProps } from './ListRow';

interface OptionRowProps extends Omit<ListRowProps, 'title'> {
  option: Option;
  isSelected: boolean;
}

export function OptionRow({ option, isSelected, ...rowProps }: OptionRowProps): ReactElement {
  return (
    <ListRow
      {...rowProps}
      title={option.label}
      titleWeight="medium"
      subtitle={option.description}
      icon={option.icon}
      accessory={isSelected && <CheckMark isChecked />}
    />
  );
}
