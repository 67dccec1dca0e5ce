import { useNavigation } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { setEntryState, type InboxEntry } from '@/api/inbox';
import { SaveSheet } from '@/components/capture/save-sheet';
import { useApi } from '@/contexts/session-context';
import { useSheets } from '@/contexts/sheet-context';
import { useToast } from '@/contexts/toast-context';
import { deleteItems } from '@/domain/items';
import { getItem } from '@/domain/library';
import { usePremiumGate } from '@/hooks/premium/use-premium-gate';
import { useCacheEntry, useRefreshInbox } from '@/hooks/sharing/use-inbox';
import { useSyncNow } from '@/hooks/sync/use-sync-status';
import { useErrorMessage } from '@/hooks/use-error-message';
import { useApplyEdits, useGetLibrary } from '@/hooks/use-library';

/** The server saves an accepted entry's item. The app pulls it and opens the save sheet. */
export function useAcceptEntry({ id, payload }: InboxEntry) {
  const { t } = useTranslation('sharing');
  const api = useApi();
  const navigation = useNavigation();
  const { showSheet } = useSheets();
  const { showToast } = useToast();
  const getErrorMessage = useErrorMessage();
  const getLibrary = useGetLibrary();
  const applyEdits = useApplyEdits();
  const syncNow = useSyncNow();
  const cacheEntry = useCacheEntry();
  const refreshInbox = useRefreshInbox();
  const runWithPremium = usePremiumGate();

  function showSavedItem({ itemId, isDuplicate, recommenderNoteId }: InboxEntry): void {
    const { title } = payload;
    const item = itemId ? getItem(getLibrary(), itemId) : undefined;
    if (!item) {
      showToast({ message: t('inbox.acceptedUnsynced', { title }) });
    } else if (recommenderNoteId) {
      showSheet(<SaveSheet itemId={item.id} noteId={recommenderNoteId} />);
    } else if (isDuplicate) {
      const openItem = () => navigation.navigate('ItemDetail', { itemId: item.id });
      showToast({
        message: t('inbox.alreadySaved', { title }),
        action: { label: t('inbox.open'), onPress: openItem },
      });
    } else {
      const deleteItem = () => applyEdits(deleteItems(getLibrary(), [item.id]));
      showSheet(<SaveSheet itemId={item.id} onUndo={deleteItem} />);
    }
  }

  const { mutate, isPending } = useMutation({
    mutationFn: async () => {
      // The server needs this device's queued edits to find duplicates and the linked person.
      await syncNow();
      const entry = await setEntryState(api, id, 'accepted');
      await syncNow();
      return entry;
    },
    onSuccess: (entry) => {
      cacheEntry(entry);
      showSavedItem(entry);
    },
    onError: (error) => showToast({ message: getErrorMessage(error) }),
    onSettled: () => void refreshInbox(),
  });

  function acceptEntry(): void {
    if (payload.category === 'place') runWithPremium(() => mutate());
    else mutate();
  }

  return { acceptEntry, isAccepting: isPending };
}
