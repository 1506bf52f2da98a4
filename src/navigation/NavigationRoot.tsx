import { NavigationContainer, useNavigationContainerRef } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';

import { useDevice } from '../device/device-context';
import { useAppSelector } from '../redux/hooks';
import { selectRole, selectUserId } from '../redux/session/session-selectors';
import { NotificationTasks } from '../screens/notifications/NotificationTasks';
import { ErrorBoundary } from '../screens/startup/ErrorBoundary';
import { useNavigationTheme } from '../themes/navigation-theme';
import type { StackParams } from '../types/navigation';
import { RootStack } from './RootStack';
import { useDeepLinks } from './useDeepLinks';
import { usePasswordOffer } from './usePasswordOffer';
import { WorkerBackgroundTasks } from './WorkerBackgroundTasks';

export function NavigationRoot(): ReactElement {
  const { crashReporter } = useDevice();
  const role = useAppSelector(selectRole);
  const userId = useAppSelector(selectUserId);
  const theme = useNavigationTheme();
  const navigationRef = useNavigationContainerRef<StackParams>();
  const [isReady, setIsReady] = useState(false);

  // Outside the boundary, so that a restart does not reopen the link that launched the app.
  useDeepLinks(navigationRef, isReady);
  usePasswordOffer(navigationRef, isReady);

  return (
    <ErrorBoundary crashReporter={crashReporter}>
      <NavigationContainer ref={navigationRef} theme={theme} onReady={() => setIsReady(true)}>
        <RootStack />
        {role === 'worker' && <WorkerBackgroundTasks key={userId} />}
        {role === 'coordinator' && <NotificationTasks key={userId} />}
      </NavigationContainer>
    </ErrorBoundary>
  );
}
