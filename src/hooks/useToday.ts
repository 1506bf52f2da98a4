import { useAppSelector } from '../redux/hooks';

/** The local date, `YYYY-MM-DD`. It changes at midnight. */
export function useToday(): string {
  return useAppSelector(state => state.sync.today);
}
