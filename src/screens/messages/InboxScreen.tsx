import type { ReactElement } from 'react';

import { TabHeader } from '../../components/headers/TabHeader';
import { Screen } from '../../components/layout/Screen';

export function InboxScreen(): ReactElement {
  return <Screen header={<TabHeader title="Inbox" />}>{null}</Screen>;
}
