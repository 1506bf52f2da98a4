import { useMemo } from 'react';

import { useDevice } from '../device/device-context';
import { createFormatters, type Formatters } from '../services/format/formatters';

export function useFormatters(): Formatters {
  const { localeSettings } = useDevice();
  return useMemo(() => createFormatters(localeSettings), [localeSettings]);
}
