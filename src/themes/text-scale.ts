import { useWindowDimensions } from 'react-native';
import { useTheme } from './theme-context';

/** The product of the large controls scale and the system font scale. */
export function useTextScale(): number {
  const { scale } = useTheme();
  const { fontScale } = useWindowDimensions();
  return scale * fontScale;
}
