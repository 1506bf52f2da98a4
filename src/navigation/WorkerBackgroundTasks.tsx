import type { ReactNode } from 'react';

import { useAppSelector } from '../redux/hooks';
import { selectOpenVisit } from '../redux/visits/visit-selectors';
import { NotificationTasks } from '../screens/notifications/NotificationTasks';
import { OpenVisitMonitor } from '../screens/visit/OpenVisitMonitor';
import { useIsCheckOutOnScreen } from './useIsCheckOutOnScreen';

/** Runs the hooks and prompts that apply on every screen while a worker is signed in. */
export function WorkerBackgroundTasks(): ReactNode {
  const openVisit = useAppSelector(selectOpenVisit);
  const isCheckOutOnScreen = useIsCheckOutOnScreen(openVisit?.id);

  return (
    <>
      <NotificationTasks />
      {openVisit && (
        <OpenVisitMonitor
          key={openVisit.id}
          job={openVisit}
          isCheckOutOnScreen={isCheckOutOnScreen}
        />
      )}
    </>
  );
}
