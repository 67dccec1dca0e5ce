import { StackActions, useNavigation } from '@react-navigation/native';

import type { CatalogResult } from '@/api/catalog';
import { AddRecommenderSheet } from '@/components/capture/add-recommender-sheet';
import { DuplicateSheet } from '@/components/capture/duplicate-sheet';
import { SaveSheet, type SaveSheetExit } from '@/components/capture/save-sheet';
import { useIsPremium } from '@/contexts/session-context';
import { useSheets } from '@/contexts/sheet-context';
import { changeMatch, toNewItem, type NewItem } from '@/domain/capture/catalog-match';
import { chooseFolderId } from '@/domain/capture/save-defaults';
import { findDuplicate } from '@/domain/duplicates';
import { updateRecord } from '@/domain/edits';
import { createItem } from '@/domain/items';
import { countCodePoints, LIMITS } from '@/domain/limits';
import { selectPerson } from '@/domain/person-selection';
import type { Item } from '@/domain/records';
import { useApplyEdits, useGetLibrary } from '@/hooks/use-library';
import { usePreference } from '@/hooks/use-preference';
import { createId } from '@/lib/create-id';

/** What the user supplied besides the subject itself. */
export interface CaptureContext {
  personId: string | null;
  reason: string;
  link?: string;
  suggestedName?: string;
}

interface SaveItemOptions {
  /** Takes precedence over the category's last-used folder. */
  folderId?: string;
  onSaved: (result: { itemId: string; exit: SaveSheetExit; personId: string | null }) => void;
}

/** Saves to the local library at once and shows the save sheet, or handles a duplicate. */
export function useSaveItem({ folderId: requestedFolderId, onSaved }: SaveItemOptions) {
  const navigation = useNavigation();
  const { showSheet } = useSheets();
  const isPremium = useIsPremium();
  const getLibrary = useGetLibrary();
  const applyEdits = useApplyEdits();
  const [lastFolderIds, setLastFolderIds] = usePreference('lastFolderIds');

  function addItem(
    newItem: NewItem,
    { personId, reason, link, suggestedName }: CaptureContext,
  ): void {
    const { category } = newItem;
    const library = getLibrary();
    const id = createId();
    const folderId = chooseFolderId(
      library,
      category,
      [requestedFolderId, lastFolderIds[category]],
      isPremium,
    );
    // A reason that is too long is not stored; the sheet shows it with its error.
    const storedReason = countCodePoints(reason) <= LIMITS.reason ? reason : '';
    const undoEdits = applyEdits(
      createItem(library, {
        ...newItem,
        id,
        folderId,
        link,
        recommenderId: personId,
        reason: storedReason || null,
      }),
    );
    setLastFolderIds({ ...lastFolderIds, [category]: folderId });
    showSheet(
      <SaveSheet
        itemId={id}
        draft={{ reason }}
        suggestedName={suggestedName}
        canAddAnother
        onUndo={() => applyEdits(undoEdits)}
        onSaved={(result) => onSaved({ ...result, itemId: id })}
      />,
    );
  }

  function openDuplicate(
    item: Item,
    { personId, reason, link, suggestedName }: CaptureContext,
  ): void {
    if (!item.link) applyEdits([updateRecord('item', item.id, { link })]);
    navigation.dispatch(StackActions.replace('ItemDetail', { itemId: item.id }));
    showSheet(
      <AddRecommenderSheet
        isDuplicate
        itemId={item.id}
        draft={{ person: selectPerson(personId), reason }}
        suggestedName={suggestedName}
      />,
    );
  }

  function saveResult(entry: CatalogResult, context: CaptureContext): void {
    const newItem = toNewItem(entry);
    const duplicate = findDuplicate(getLibrary(), newItem);
    if (!duplicate) return addItem(newItem, context);
    if (duplicate.externalId) return openDuplicate(duplicate, context);
    showSheet(
      <DuplicateSheet
        item={duplicate}
        canAddDetails
        onConfirm={() => {
          applyEdits(
            changeMatch(getLibrary(), duplicate, { previous: null, entry, title: entry.title }),
          );
          openDuplicate(duplicate, context);
        }}
        onSaveAnyway={() => addItem(newItem, context)}
      />,
    );
  }

  function saveTyped(newItem: NewItem, context: CaptureContext): void {
    const duplicate = findDuplicate(getLibrary(), newItem);
    if (!duplicate) return addItem({ ...newItem, needsEnrichment: true }, context);
    showSheet(
      <DuplicateSheet
        item={duplicate}
        onConfirm={() => openDuplicate(duplicate, context)}
        // Enrichment would match both items with one entry, and the server would merge them.
        onSaveAnyway={() => addItem({ ...newItem, needsEnrichment: false }, context)}
      />,
    );
  }

  return { saveResult, saveTyped };
}
