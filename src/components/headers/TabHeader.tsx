import type { ComponentProps, ReactElement } from 'react';

import { HeaderBar } from './HeaderBar';

type TabHeaderProps = Omit<ComponentProps<typeof HeaderBar>, 'leading' | 'titleVariant'>;

export function TabHeader(barProps: TabHeaderProps): ReactElement {
  return <HeaderBar {...barProps} titleVariant="display" />;
}
