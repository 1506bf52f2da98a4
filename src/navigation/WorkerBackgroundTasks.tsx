import type { ReactNode } from 'react';

/** Runs the hooks and prompts that apply on every screen while a worker is signed in. */
export function WorkerBackgroundTasks(): ReactNode {
  return null;
}
