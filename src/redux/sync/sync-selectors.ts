import type { RootState } from '../root-state';

export function selectHasFetchError(state: RootState): boolean {
  return Object.keys(state.sync.fetchErrors).length > 0;
}
