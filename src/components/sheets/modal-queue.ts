const DISMISSAL_DURATION_MS = 450;

/** Each entry schedules the presentation of one modal. The first is presented or about to be. */
const queue: (() => void)[] = [];
const dismissalListeners = new Set<() => void>();
let lastDismissalTimeMs = Number.NEGATIVE_INFINITY;

/**
 * Calls `presentModal` once every earlier modal has been dismissed. Returns a function that
 * dequeues the modal.
 *
 * iOS refuses a presentation while another modal is presented or being dismissed. React Native
 * does not retry it, so the modal would never appear.
 */
export function enqueueModal(presentModal: () => void): () => void {
  let timer: ReturnType<typeof setTimeout> | undefined;

  function schedulePresentation(): void {
    const delayMs = DISMISSAL_DURATION_MS - Math.abs(Date.now() - lastDismissalTimeMs);
    if (delayMs > 0) {
      timer = setTimeout(presentModal, delayMs);
    } else {
      presentModal();
    }
  }

  queue.push(schedulePresentation);
  if (queue.length === 1) {
    schedulePresentation();
  }

  return () => {
    clearTimeout(timer);
    const index = queue.indexOf(schedulePresentation);
    queue.splice(index, 1);
    if (index === 0) {
      lastDismissalTimeMs = Date.now();
      dismissalListeners.forEach(listener => listener());
      queue[0]?.();
    }
  };
}

/** Calls `listener` whenever a modal starts to close. Returns a function that unsubscribes. */
export function subscribeToModalDismissal(listener: () => void): () => void {
  dismissalListeners.add(listener);
  return () => dismissalListeners.delete(listener);
}

/** Resolves once no modal is on screen, so that a system sheet can be presented. */
export async function waitForModalDismissal(): Promise<void> {
  let dequeueModal: (() => void) | undefined;
  await new Promise<void>(resolve => {
    dequeueModal = enqueueModal(resolve);
  });
  dequeueModal?.();
}
