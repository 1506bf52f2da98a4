import type { ReactElement } from 'react';

import { ScreenHeader } from '../../components/headers/ScreenHeader';
import { Screen } from '../../components/layout/Screen';

export function RouteScreen(): ReactElement {
  return <Screen header={<ScreenHeader title="Route" />}>{null}</Screen>;
}
