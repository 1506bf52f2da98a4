import { type ReactElement, type ReactNode, useEffect, useMemo, useState } from 'react';
import { AccessibilityInfo } from 'react-native';

import { Toast, type ToastProps } from './Toast';
import { ToastContext, type ToastController } from './toast-context';

const BASE_DURATION_MS = 2500;
const DURATION_PER_CHARACTER_MS = 40;

export function ToastProvider({ children }: { children: ReactNode }): ReactElement {
  const [toast, setToast] = useState<ToastProps | null>(null);
  const controller = useMemo<ToastController>(
    () => ({
      showToast(message, tone = 'success') {
        setToast({ message, tone });
        AccessibilityInfo.announceForAccessibility(message);
      },
    }),
    [],
  );

  useEffect(() => {
    if (toast === null) {
      return undefined;
    }
    const durationMs = BASE_DURATION_MS + toast.message.length * DURATION_PER_CHARACTER_MS;
    const timer = setTimeout(() => setToast(null), durationMs);
    return () => clearTimeout(timer);
  }, [toast]);

  return (
    <ToastContext value={controller}>
      {children}
      {toast && <Toast key={toast.message} {...toast} />}
    </ToastContext>
  );
}
