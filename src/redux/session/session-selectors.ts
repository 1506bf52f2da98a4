import type { Profile } from '../../services/api/generated/types.gen';
import type { RootState } from '../root-state';

export function selectProfile(state: RootState): Profile | null {
  return state.session.profile;
}

export function selectRole(state: RootState): Profile['role'] | undefined {
  return state.session.profile?.role;
}

export function selectUserId(state: RootState): string | undefined {
  return state.session.profile?.id;
}
