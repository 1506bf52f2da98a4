import type { ReactElement } from 'react';
import Svg, { Path, Rect } from 'react-native-svg';

import { useTheme } from '../../themes/theme-context';

const DEFAULT_SIZE = 96;

export function Logo({ size = DEFAULT_SIZE }: { size?: number }): ReactElement {
  const { primary, onPrimary } = useTheme().colors;

  return (
    <Svg aria-hidden width={size} height={size} viewBox="0 0 96 96">
      <Rect width={96} height={96} rx={26} fill={primary} />
      <Path
        d="M48 21 19 46h8v27h42V46h8z"
        fill={onPrimary}
        stroke={onPrimary}
        strokeWidth={6}
        strokeLinejoin="round"
      />
      <Path
        d="m38 53 7.5 7.5L59 45"
        fill="none"
        stroke={primary}
        strokeWidth={6}
        strokeLinecap="round"
        strokeLinejoin="round"
      />
    </Svg>
  );
}
