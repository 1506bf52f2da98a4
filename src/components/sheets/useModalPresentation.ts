import { useEffect, useState } from 'react';
import { Keyboard } from 'react-native';

import { enqueueModal } from './modal-queue';
import { useIsModalSuspended } from './useIsModalSuspended';

/**
 * Returns the `visible` prop for a Modal. Modals are presented one at a time, so one that is
 * rendered inside another never appears: hide the first, and render the second beside it.
 */
export function useModalPresentation(isRequested: boolean): boolean {
  const isSuspended = useIsModalSuspended();
  const isVisible = isRequested && !isSuspended;
  const [isPresented, setIsPresented] = useState(false);

  useEffect(() => {
    if (!isVisible) {
      return undefined;
    }
    const dequeueModal = enqueueModal(() => {
      // KeyboardAvoidingView ignores a keyboard that opened before it mounted.
      Keyboard.dismiss();
      setIsPresented(true);
    });
    return () => {
      setIsPresented(false);
      dequeueModal();
    };
  }, [isVisible]);

  return isVisible && isPresented;
}

/** Defers every sheet while `isOpen`, for a modal that a library presents. */
export function useModalReservation(isOpen: boolean): void {
  useEffect(() => (isOpen ? enqueueModal(() => {}) : undefined), [isOpen]);
}
