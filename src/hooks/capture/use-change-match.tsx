import { useNavigation } from '@react-navigation/native';
import { queryOptions, useQuery, useQueryClient } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { fetchCatalogEntry, type CatalogResult } from '@/api/catalog';
import { queryKeys } from '@/api/query-keys';
import { OptionSheet } from '@/components/common/option-sheet';
import { useApi } from '@/contexts/session-context';
import { useSheets } from '@/contexts/sheet-context';
import { useToast } from '@/contexts/toast-context';
import { changeMatch, hasOwnTitle, removeMatch } from '@/domain/capture/catalog-match';
import type { Item } from '@/domain/records';
import { useSavedEntryIds } from '@/hooks/capture/use-saved-entry-ids';
import { useConfirm } from '@/hooks/use-confirm';
import { useErrorMessage } from '@/hooks/use-error-message';
import { useApplyEdits, useGetLibrary } from '@/hooks/use-library';
import { useUndoableEdits } from '@/hooks/use-undoable-edits';

/** Changes or removes the catalog match of `item`, then leaves the screen. */
export function useChangeMatch(item: Item) {
  const { t } = useTranslation('capture', { keyPrefix: 'findDetails' });
  const navigation = useNavigation();
  const api = useApi();
  const queryClient = useQueryClient();
  const confirm = useConfirm();
  const { showSheet } = useSheets();
  const { showToast } = useToast();
  const getErrorMessage = useErrorMessage();
  const getLibrary = useGetLibrary();
  const applyEdits = useApplyEdits();
  const applyUndoableEdits = useUndoableEdits();
  const savedEntryIds = useSavedEntryIds();

  // Only a comparison with the previous entry tells the user's edits from catalog details.
  const previousEntryQuery = queryOptions({
    queryKey: queryKeys.catalogEntry(item.externalId),
    queryFn: ({ signal }) =>
      item.externalId ? fetchCatalogEntry(api, item.externalId, signal) : null,
  });
  useQuery(previousEntryQuery);

  /** Resolves to undefined, after showing the error, if the entry cannot be loaded. */
  async function loadPreviousEntry(): Promise<CatalogResult | null | undefined> {
    try {
      const previous = await queryClient.ensureQueryData(previousEntryQuery);
      // The user may have left the screen, or tapped twice, during the request.
      return navigation.isFocused() ? previous : undefined;
    } catch (error) {
      showToast({ message: getErrorMessage(error) });
      return undefined;
    }
  }

  /** The surviving item keeps its own title. A merge cannot be undone, so it is confirmed. */
  async function mergeItems(previous: CatalogResult | null, entry: CatalogResult): Promise<void> {
    const isConfirmed = await confirm({
      title: t('mergeTitle', { title: entry.title }),
      message: t('mergeMessage'),
      confirmLabel: t('merge'),
    });
    if (!isConfirmed) return;
    applyEdits(changeMatch(getLibrary(), item, { previous, entry, title: item.title }));
    showToast({ message: t('merged') });
    navigation.goBack();
  }

  function applyMatch(previous: CatalogResult | null, entry: CatalogResult, title: string): void {
    applyUndoableEdits(changeMatch(getLibrary(), item, { previous, entry, title }), t('updated'));
    navigation.goBack();
  }

  async function chooseEntry(entry: CatalogResult): Promise<void> {
    if (entry.id === item.externalId) return navigation.goBack();
    const previous = await loadPreviousEntry();
    if (previous === undefined) return;
    if (savedEntryIds.has(entry.id)) return mergeItems(previous, entry);
    if (!hasOwnTitle(item, previous, entry)) return applyMatch(previous, entry, entry.title);
    showSheet(
      <OptionSheet
        title={t('titleQuestion')}
        options={[
          { value: entry.title, label: entry.title, description: t('catalogTitle') },
          { value: item.title, label: item.title, description: t('ownTitle') },
        ]}
        onSelect={(title) => applyMatch(previous, entry, title)}
      />,
    );
  }

  async function removeEntry(): Promise<void> {
    const previous = await loadPreviousEntry();
    if (previous === undefined) return;
    applyUndoableEdits(removeMatch(getLibrary(), item, previous), t('removed'));
    navigation.goBack();
  }

  return { chooseEntry, removeEntry };
}
