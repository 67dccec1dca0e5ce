import { usePullToRefresh } from '@/hooks/use-pull-to-refresh';
import { useSyncNow } from '@/hooks/use-sync-status';

/** Returns the list props that make pull to refresh run a sync. */
export function useSyncRefresh() {
  return usePullToRefresh(useSyncNow());
}
