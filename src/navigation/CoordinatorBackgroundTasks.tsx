import type { ReactNode } from 'react';

import { NotificationTasks } from '../screens/notifications/NotificationTasks';

/** Runs the hooks and prompts that apply on every screen while a coordinator is signed in. */
export function CoordinatorBackgroundTasks(): ReactNode {
  return <NotificationTasks />;
}
