import type { ReactElement } from 'react';

import { ListRow, type ListRowProps } from './ListRow';

export function SettingsRow(rowProps: ListRowProps): ReactElement {
  return <ListRow titleWeight="medium" hasChevron={rowProps.onPress !== undefined} {...rowProps} />;
}
