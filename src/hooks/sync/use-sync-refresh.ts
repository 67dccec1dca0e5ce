import { useSyncNow } from '@/hooks/sync/use-sync-status';
import { usePullToRefresh } from '@/hooks/use-pull-to-refresh';

/** Returns the list props that make pull to refresh run a sync. */
export function useSyncRefresh() {
  return usePullToRefresh(useSyncNow());
}
