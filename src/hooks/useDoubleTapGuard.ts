import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState } from 'react';
import { StyleSheet, type ViewStyle } from 'react-native';

const DOUBLE_TAP_INTERVAL_MS = 400;

/**
 * Returns a style with which a button ignores touches just after its screen gains focus. Main
 * buttons share one position, so a double tap on the previous screen would otherwise press it.
 */
export function useDoubleTapGuard(): ViewStyle | undefined {
  const [isInert, setIsInert] = useState(true);

  useFocusEffect(
    useCallback(() => {
      const timer = setTimeout(() => setIsInert(false), DOUBLE_TAP_INTERVAL_MS);
      return () => {
        clearTimeout(timer);
        setIsInert(true);
      };
    }, []),
  );

  return isInert ? styles.inert : undefined;
}

const styles = StyleSheet.create({
  inert: { pointerEvents: 'none' },
});
