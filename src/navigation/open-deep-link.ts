import { type NavigationContainerRef, StackActions } from '@react-navigation/native';
import { shallowEqual } from 'react-redux';

import type { DeepLink } from '../domain/deep-link';
import type { Profile } from '../services/api/generated/types.gen';
import type { StackParams } from '../types/navigation';

type Navigation = NavigationContainerRef<StackParams>;
type SignedInLink = Exclude<DeepLink, { kind: 'magic_link' }>;

/** `navigate` would hand new params to an open screen of the same name, which keeps its state. */
function pushScreen<Name extends keyof StackParams>(
  navigation: Navigation,
  name: Name,
  params: StackParams[Name],
): void {
  const currentRoute = navigation.getCurrentRoute();
  if (currentRoute?.name !== name || !shallowEqual(currentRoute.params, params)) {
    navigation.dispatch(StackActions.push(name, params));
  }
}

function openWorkerLink(navigation: Navigation, link: SignedInLink): void {
  if (link.kind === 'job') {
    pushScreen(navigation, 'JobDetail', { jobId: link.jobId });
  } else {
    navigation.navigate(
      'WorkerTabs',
      { screen: link.kind === 'home' ? 'Schedule' : 'Messages' },
      { pop: true },
    );
  }
}

function openCoordinatorLink(navigation: Navigation, link: SignedInLink): void {
  if (link.kind === 'job') {
    pushScreen(navigation, 'JobEditor', { jobId: link.jobId });
  } else if (link.kind === 'conversation') {
    pushScreen(navigation, 'Conversation', { workerId: link.workerId });
  } else {
    navigation.navigate(
      'CoordinatorTabs',
      { screen: link.kind === 'home' ? 'Dashboard' : 'Inbox' },
      { pop: true },
    );
  }
}

/** While signed out (`role` undefined), only a magic link opens anything. */
export function openDeepLink(
  navigation: Navigation,
  link: DeepLink,
  role: Profile['role'] | undefined,
): void {
  if (link.kind === 'magic_link') {
    pushScreen(navigation, 'MagicLinkVerify', { code: link.code });
  } else if (role === 'worker') {
    openWorkerLink(navigation, link);
  } else if (role === 'coordinator') {
    openCoordinatorLink(navigation, link);
  }
}
