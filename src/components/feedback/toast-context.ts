import { createContext, useContext } from 'react';

export type ToastTone = 'success' | 'danger' | 'info';

export interface ToastController {
  /** Replaces the current toast. `tone` defaults to `success`. */
  showToast(message: string, tone?: ToastTone): void;
}

export const ToastContext = createContext<ToastController | null>(null);

export function useToast(): ToastController {
  const controller = useContext(ToastContext);
  if (controller === null) {
    throw new Error('useToast was called outside a ToastProvider.');
  }
  return controller;
}
