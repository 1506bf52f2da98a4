import type { ReactElement } from 'react';

import { TabHeader } from '../../components/headers/TabHeader';
import { Screen } from '../../components/layout/Screen';

export function MessagesScreen(): ReactElement {
  return <Screen header={<TabHeader title="Messages" />}>{null}</Screen>;
}
