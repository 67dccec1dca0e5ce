import Trash2 from 'lucide-react-native/icons/trash-2';
import { useTranslation } from 'react-i18next';

import { BulkRecommenderSheet } from '@/components/library/bulk-recommender-sheet';
import { FolderPickerSheet } from '@/components/library/folder-picker-sheet';
import { useIsPremium } from '@/contexts/session-context';
import { useSheets } from '@/contexts/sheet-context';
import { addRecommenderToItems, moveItems, setItemsDone } from '@/domain/bulk-edits';
import type { RecordEdit } from '@/domain/edits';
import { isItemLocked } from '@/domain/entitlements';
import { deleteItems } from '@/domain/items';
import { resolvePersonSelection, type PersonSelection } from '@/domain/person-selection';
import type { Item } from '@/domain/records';
import { useConfirm } from '@/hooks/use-confirm';
import { useGetLibrary } from '@/hooks/use-library';
import { useUndoableEdits } from '@/hooks/use-undoable-edits';
import { createId } from '@/lib/create-id';

/** Undo lasts only as long as its toast, so a deletion of this many items also asks first. */
const MIN_CONFIRMED_DELETION_COUNT = 5;

/** The actions of multi-select. Locked items can be deleted, and the other actions skip them. */
export function useBulkActions(items: readonly Item[], onApplied: () => void) {
  const { t } = useTranslation('library');
  const getLibrary = useGetLibrary();
  const applyUndoableEdits = useUndoableEdits();
  const { showSheet } = useSheets();
  const confirm = useConfirm();
  const isPremium = useIsPremium();

  const editableItems = items.filter((item) => !isItemLocked(item, isPremium));
  const count = editableItems.length;
  const areAllDone = count > 0 && editableItems.every((item) => item.status === 'done');

  function commitEdits(edits: RecordEdit[], message: string): void {
    applyUndoableEdits(edits, message);
    onApplied();
  }

  function creditPerson(person: PersonSelection): void {
    const { personId, edits } = resolvePersonSelection(getLibrary(), person, createId());
    if (!personId) return;
    const name = getLibrary().people.get(personId)?.name ?? person.typedName;
    commitEdits(
      [...edits, ...addRecommenderToItems(getLibrary(), editableItems, personId, createId)],
      t('selection.credited', { count, name }),
    );
  }

  async function deleteSelected(): Promise<void> {
    const itemIds = items.map((item) => item.id);
    if (itemIds.length >= MIN_CONFIRMED_DELETION_COUNT) {
      const isConfirmed = await confirm({
        title: t('selection.deleteTitle', { count: itemIds.length }),
        message: t('selection.deleteMessage'),
        confirmLabel: t('selection.deleteConfirm', { count: itemIds.length }),
        destructiveIcon: Trash2,
      });
      if (!isConfirmed) return;
    }
    commitEdits(
      deleteItems(getLibrary(), itemIds),
      t('selection.deleted', { count: itemIds.length }),
    );
  }

  return {
    canEdit: count > 0,
    areAllDone,
    toggleDone: () =>
      commitEdits(
        setItemsDone(getLibrary(), editableItems, !areAllDone),
        t(areAllDone ? 'selection.reopened' : 'selection.finished', { count }),
      ),
    chooseFolder: () =>
      showSheet(
        <FolderPickerSheet
          items={editableItems}
          onSelect={(folderId, folderName) =>
            commitEdits(
              moveItems(getLibrary(), editableItems, folderId),
              t('selection.moved', { count, folderName }),
            )
          }
        />,
      ),
    chooseRecommender: () =>
      showSheet(<BulkRecommenderSheet itemCount={count} onSubmit={creditPerson} />),
    deleteSelected: () => void deleteSelected(),
  };
}
