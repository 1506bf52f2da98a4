import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState } from 'react';
import { StyleSheet, type ViewStyle } from 'react-native';

import { subscribeToModalDismissal } from '../components/sheets/modal-queue';

const DOUBLE_TAP_INTERVAL_MS = 400;

/**
 * Returns a style with which a button ignores touches just after its screen gains focus or a sheet
 * closes. Main buttons share one position, so a double tap on the previous screen or on the sheet
 * would otherwise press it.
 */
export function useDoubleTapGuard(): ViewStyle | undefined {
  const [isInert, setIsInert] = useState(true);

  useFocusEffect(
    useCallback(() => {
      let timer: ReturnType<typeof setTimeout> | undefined;

      function restartGuard(): void {
        clearTimeout(timer);
        setIsInert(true);
        timer = setTimeout(() => setIsInert(false), DOUBLE_TAP_INTERVAL_MS);
      }

      restartGuard();
      const unsubscribe = subscribeToModalDismissal(restartGuard);
      return () => {
        unsubscribe();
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
