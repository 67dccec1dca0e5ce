import { useState } from 'react';
import { RefreshControl } from 'react-native';

import { useTheme } from '@/contexts/theme-context';

/** Returns the list props that run `refresh` on a pull, with a spinner until it settles. */
export function usePullToRefresh(refresh: () => Promise<unknown>) {
  const { colors } = useTheme();
  const [isRefreshing, setIsRefreshing] = useState(false);

  function startRefresh(): void {
    setIsRefreshing(true);
    void refresh().finally(() => setIsRefreshing(false));
  }

  return {
    refreshControl: (
      <RefreshControl
        refreshing={isRefreshing}
        onRefresh={startRefresh}
        tintColor={colors['muted-foreground']}
        colors={[colors.primary]}
        progressBackgroundColor={colors.card}
      />
    ),
  };
}
