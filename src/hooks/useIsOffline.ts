import { useAppSelector } from '../redux/hooks';

/** For wording only. Never skip a request because of it: the status can be out of date. */
export function useIsOffline(): boolean {
  return useAppSelector(state => state.sync.isOffline);
}
