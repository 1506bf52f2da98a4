import type { ReactNode } from 'react';

/** Runs the hooks and prompts that apply on every screen while a coordinator is signed in. */
export function CoordinatorBackgroundTasks(): ReactNode {
  return null;
}
