import { createContext, useContext, useEffect, useRef, useState } from 'react';
import { Animated, Easing } from 'react-native';

const TRANSITION_DURATION_MS = 200;

export const ReduceMotionContext = createContext(false);

export function useReduceMotion(): boolean {
  return useContext(ReduceMotionContext);
}

/** Animates to `targetValue` on the native driver. Under Reduce Motion it changes at once. */
export function useAnimatedTransition(
  targetValue: number,
  initialValue = targetValue,
): Animated.Value {
  const isMotionReduced = useReduceMotion();
  const [animatedValue] = useState(() => new Animated.Value(initialValue));
  const previousTarget = useRef(initialValue);

  useEffect(() => {
    const hasChanged = previousTarget.current !== targetValue;
    previousTarget.current = targetValue;
    if (isMotionReduced || !hasChanged) {
      animatedValue.setValue(targetValue);
      return undefined;
    }
    const animation = Animated.timing(animatedValue, {
      toValue: targetValue,
      duration: TRANSITION_DURATION_MS,
      easing: Easing.out(Easing.cubic),
      useNativeDriver: true,
    });
    animation.start();
    return () => animation.stop();
  }, [animatedValue, isMotionReduced, targetValue]);

  return animatedValue;
}
