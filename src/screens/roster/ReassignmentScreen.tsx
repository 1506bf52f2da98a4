import type { ReactElement } from 'react';

import { ScreenHeader } from '../../components/headers/ScreenHeader';
import { Screen } from '../../components/layout/Screen';

export function ReassignmentScreen(): ReactElement {
  return <Screen header={<ScreenHeader title="Reassignment" />}>{null}</Screen>;
}
