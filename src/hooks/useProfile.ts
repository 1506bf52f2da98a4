import { useRef } from 'react';

import { useAppSelector } from '../redux/hooks';
import { selectProfile } from '../redux/session/session-selectors';
import type { Profile } from '../services/api/generated/types.gen';

/** The signed-in user. A screen that renders once more during sign-out gets the last profile. */
export function useProfile(): Profile {
  const profile = useAppSelector(selectProfile);
  const lastProfile = useRef(profile);
  lastProfile.current = profile ?? lastProfile.current;
  if (lastProfile.current === null) {
    throw new Error('useProfile was called while no user is signed in.');
  }
  return lastProfile.current;
}
