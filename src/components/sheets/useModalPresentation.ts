import { useContext, useEffect, useState } from 'react';

import { ModalSuspensionContext } from './modal-suspension-context';

const DISMISSAL_DURATION_MS = 450;

let lastDismissalTimeMs = Number.NEGATIVE_INFINITY;

/**
 * Returns the `visible` prop for a Modal. iOS ignores a presentation that starts while another
 * modal is being dismissed, so opening is delayed until the latest dismissal has finished.
 */
export function useModalPresentation(isRequested: boolean): boolean {
  const isSuspended = useContext(ModalSuspensionContext);
  const isVisible = isRequested && !isSuspended;
  const [isPresented, setIsPresented] = useState(false);

  useEffect(() => {
    if (!isVisible) {
      return undefined;
    }
    const elapsedMs = Math.abs(Date.now() - lastDismissalTimeMs);
    let timer: ReturnType<typeof setTimeout> | undefined;
    if (elapsedMs < DISMISSAL_DURATION_MS) {
      timer = setTimeout(() => setIsPresented(true), DISMISSAL_DURATION_MS - elapsedMs);
    } else {
      setIsPresented(true);
    }
    return () => {
      clearTimeout(timer);
      setIsPresented(false);
      lastDismissalTimeMs = Date.now();
    };
  }, [isVisible]);

  return isVisible && isPresented;
}
