import type { ReactElement } from 'react';

import { ScreenHeader } from '../../components/headers/ScreenHeader';
import { Screen } from '../../components/layout/Screen';

export function ClientHistoryScreen(): ReactElement {
  return <Screen header={<ScreenHeader title="ClientHistory" />}>{null}</Screen>;
}
