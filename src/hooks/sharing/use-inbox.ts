import {
  useInfiniteQuery,
  useQuery,
  useQueryClient,
  type InfiniteData,
} from '@tanstack/react-query';
import { useCallback } from 'react';

import { fetchInboxPage, fetchUnreadCount, type InboxEntry, type InboxPage } from '@/api/inbox';
import { queryKeys } from '@/api/query-keys';
import { useApi } from '@/contexts/session-context';

function selectVisibleEntries({ pages }: InfiniteData<InboxPage>): InboxEntry[] {
  return pages.flatMap((page) => page.entries).filter((entry) => entry.state !== 'dismissed');
}

export function useInbox() {
  const api = useApi();
  return useInfiniteQuery({
    queryKey: queryKeys.inbox(),
    queryFn: ({ pageParam }) => fetchInboxPage(api, pageParam),
    initialPageParam: null as string | null,
    getNextPageParam: (page) => page.nextCursor,
    select: selectVisibleEntries,
  });
}

export function useUnreadCount(): number {
  const api = useApi();
  const { data } = useQuery({
    queryKey: queryKeys.unreadCount(),
    queryFn: () => fetchUnreadCount(api),
  });
  return data ?? 0;
}

/** Returns a stable function that refetches the entries and the unread count. */
export function useRefreshInbox(): () => Promise<unknown> {
  const queryClient = useQueryClient();
  return useCallback(
    () =>
      Promise.all([
        queryClient.invalidateQueries({ queryKey: queryKeys.unreadCount() }),
        queryClient.invalidateQueries({ queryKey: queryKeys.inbox() }),
      ]),
    [queryClient],
  );
}

/** Returns a function that replaces the cached entry that has the id of `entry`. */
export function useCacheEntry(): (entry: InboxEntry) => void {
  const queryClient = useQueryClient();
  return (entry) => {
    const replaceEntry = (page: InboxPage) => ({
      ...page,
      entries: page.entries.map((cached) => (cached.id === entry.id ? entry : cached)),
    });
    // A response that is already in flight would overwrite `entry` with its previous state.
    void queryClient.cancelQueries({ queryKey: queryKeys.inbox() });
    queryClient.setQueryData<InfiniteData<InboxPage>>(
      queryKeys.inbox(),
      (data) => data && { ...data, pages: data.pages.map(replaceEntry) },
    );
  };
}
