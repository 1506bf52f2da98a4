import { type RefObject, useEffect, useRef } from 'react';
import type { ScrollView } from 'react-native';

/** Scrolls to the end after each failed submission: the error can be outside the viewport. */
export function useScrollToError(
  submitCount: number,
  hasError: boolean,
): RefObject<ScrollView | null> {
  const scrollRef = useRef<ScrollView>(null);

  useEffect(() => {
    if (submitCount === 0 || !hasError) {
      return undefined;
    }
    const frameId = requestAnimationFrame(() =>
      scrollRef.current?.scrollToEnd({ animated: false }),
    );
    return () => cancelAnimationFrame(frameId);
  }, [submitCount, hasError]);

  return scrollRef;
}
