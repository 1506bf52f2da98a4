import type { ReactElement } from 'react';

import { TabHeader } from '../../components/headers/TabHeader';
import { Screen } from '../../components/layout/Screen';

export function PeopleScreen(): ReactElement {
  return <Screen header={<TabHeader title="People" />}>{null}</Screen>;
}
