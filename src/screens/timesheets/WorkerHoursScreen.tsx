import type { ReactElement } from 'react';

import { ScreenHeader } from '../../components/headers/ScreenHeader';
import { Screen } from '../../components/layout/Screen';

export function WorkerHoursScreen(): ReactElement {
  return <Screen header={<ScreenHeader title="WorkerHours" />}>{null}</Screen>;
}
