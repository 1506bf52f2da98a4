import { useGetUnreadCountQuery } from '../redux/api/threads-api';

/** The live number of unread messages: a worker's own, or the office's in all threads. */
export function useUnreadCount(): number {
  return useGetUnreadCountQuery().data?.unread_count ?? 0;
}
