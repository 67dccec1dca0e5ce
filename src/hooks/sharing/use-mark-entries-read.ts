import { useFocusEffect } from '@react-navigation/native';
import { focusManager, useMutation } from '@tanstack/react-query';
import { useCallback, useState, useSyncExternalStore } from 'react';

import { markEntriesRead, type InboxEntry } from '@/api/inbox';
import { useApi } from '@/contexts/session-context';
import { useRefreshInbox } from '@/hooks/sharing/use-inbox';

/**
 * Marks `entries` read while the screen is focused and the app is in the foreground. Returns the
 * ids of those that were unread, which stay highlighted until the screen loses focus.
 */
export function useMarkEntriesRead(entries: InboxEntry[] | undefined): ReadonlySet<string> {
  const api = useApi();
  const refreshInbox = useRefreshInbox();
  const isAppActive = useSyncExternalStore(focusManager.subscribe, () => focusManager.isFocused());
  const [newEntryIds, setNewEntryIds] = useState<ReadonlySet<string>>(new Set());
  const { mutate: markRead } = useMutation({
    mutationFn: (entryIds: string[]) => markEntriesRead(api, entryIds),
    onMutate: (entryIds) => setNewEntryIds((current) => new Set([...current, ...entryIds])),
    onSuccess: refreshInbox,
  });

  useFocusEffect(
    useCallback(() => {
      const unreadEntries = entries?.filter((entry) => entry.state === 'unread') ?? [];
      if (isAppActive && unreadEntries.length > 0) markRead(unreadEntries.map((entry) => entry.id));
    }, [entries, isAppActive, markRead]),
  );
  useFocusEffect(useCallback(() => () => setNewEntryIds(new Set()), []));

  return newEntryIds;
}
