import { useCallback } from 'react';

import { useAccount } from '@/contexts/account-context';
import { updateRecord, type RecordEdit } from '@/domain/edits';
import { createId } from '@/lib/create-id';
import type { LocalFile } from '@/services/files';

/**
 * Returns a function that shows `file` as the item's artwork at once and queues its upload. It
 * resolves to the edits that undo this, and rejects if the file cannot be stored.
 */
export function useSetItemPhoto(): (itemId: string, file: LocalFile) => Promise<RecordEdit[]> {
  const { photos, store } = useAccount();
  return useCallback(
    async (itemId, file) => {
      const photoId = createId();
      await photos.add(photoId, itemId, file);
      return store.applyEdits([updateRecord('item', itemId, { photoId })]);
    },
    [photos, store],
  );
}
