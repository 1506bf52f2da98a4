import { type NavigationAction, useNavigation, usePreventRemove } from '@react-navigation/native';
import { useCallback, useRef, useState } from 'react';
import { Keyboard } from 'react-native';

interface DiscardGuard {
  /** Props for DiscardChangesSheet. */
  discardSheetProps: { isVisible: boolean; onClose(): void; onConfirm(): void };
  /** Disables the guard. Call it before navigating away after a save. */
  allowRemoval(): void;
}

/** Holds back any removal of the screen while `isDirty`, until the user confirms it. */
export function useDiscardGuard(isDirty: boolean): DiscardGuard {
  const navigation = useNavigation();
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(null);
  const isRemovalAllowed = useRef(false);

  usePreventRemove(isDirty, ({ data }) => {
    if (isRemovalAllowed.current) {
      navigation.dispatch(data.action);
    } else {
      Keyboard.dismiss();
      setBlockedAction(data.action);
    }
  });

  const allowRemoval = useCallback(() => {
    isRemovalAllowed.current = true;
  }, []);

  function discardChanges(): void {
    setBlockedAction(null);
    if (blockedAction !== null) {
      navigation.dispatch(blockedAction);
    }
  }

  return {
    allowRemoval,
    discardSheetProps: {
      isVisible: blockedAction !== null,
      onClose: () => setBlockedAction(null),
      onConfirm: discardChanges,
    },
  };
}
