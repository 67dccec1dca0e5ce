import { useState } from 'react';

import { useSyncNow } from '@/hooks/use-sync-status';

/** Returns the list props that make pull to refresh run a sync. */
export function useSyncRefresh(): { refreshing: boolean; onRefresh: () => void } {
  const syncNow = useSyncNow();
  const [refreshing, setRefreshing] = useState(false);
  return {
    refreshing,
    onRefresh: () => {
      setRefreshing(true);
      void syncNow().finally(() => setRefreshing(false));
    },
  };
}
