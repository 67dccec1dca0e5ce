import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { useDebouncedCallback } from 'use-debounce';

import { setEntryState, type InboxEntry, type InboxEntryState } from '@/api/inbox';
import { useApi } from '@/contexts/session-context';
import { useToast } from '@/contexts/toast-context';
import { useCacheEntry, useRefreshInbox } from '@/hooks/sharing/use-inbox';
import { useErrorMessage } from '@/hooks/use-error-message';

const DOUBLE_TAP_INTERVAL_MS = 400;

interface StateChange {
  entry: InboxEntry;
  state: InboxEntryState;
}

/**
 * Returns a function that hides an entry optimistically and offers Undo. All cards must share it:
 * it ignores the second tap of a double tap, which hits the card that has moved up.
 */
export function useDismissEntry(): (entry: InboxEntry) => void {
  const { t } = useTranslation(['sharing', 'common']);
  const api = useApi();
  const { showToast } = useToast();
  const getErrorMessage = useErrorMessage();
  const cacheEntry = useCacheEntry();
  const refreshInbox = useRefreshInbox();

  const { mutate: changeState } = useMutation({
    // Mutations of one scope run in order, so Undo cannot overtake the dismissal.
    scope: { id: 'inbox-entry-state' },
    mutationFn: ({ entry, state }: StateChange) => setEntryState(api, entry.id, state),
    onMutate: ({ entry, state }) => cacheEntry({ ...entry, state }),
    onError: (error, { entry }) => {
      cacheEntry(entry);
      showToast({ message: getErrorMessage(error) });
    },
    onSettled: () => void refreshInbox(),
  });

  function dismissEntry(entry: InboxEntry): void {
    changeState({ entry, state: 'dismissed' });
    showToast({
      message: t('inbox.dismissed', { title: entry.payload.title }),
      action: {
        label: t('common:actions.undo'),
        onPress: () => changeState({ entry: { ...entry, state: 'dismissed' }, state: 'read' }),
      },
    });
  }

  return useDebouncedCallback(dismissEntry, DOUBLE_TAP_INTERVAL_MS, {
    leading: true,
    trailing: false,
  });
}
