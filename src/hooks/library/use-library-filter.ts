import { useCallback, useState } from 'react';

import { usePaywall } from '@/contexts/paywall-context';
import { useIsPremium } from '@/contexts/session-context';
import { getPlacesAccess } from '@/domain/entitlements';
import { EMPTY_FILTER, type LibraryFilter } from '@/domain/library-query';
import type { Category } from '@/domain/records';
import { useGetLibrary, useLibrary } from '@/hooks/use-library';

/** The Library screen's filter. The Places tab leads through the paywall when it is locked. */
export function useLibraryFilter() {
  const getLibrary = useGetLibrary();
  const isPremium = useIsPremium();
  const { openPaywall } = usePaywall();
  const [filter, setFilter] = useState(EMPTY_FILTER);
  const folder = useLibrary((library) => library.folders.get(filter.folderId ?? ''));

  const clearFilter = useCallback(() => setFilter(EMPTY_FILTER), []);

  function updateFilter(changes: Partial<LibraryFilter>): void {
    setFilter((current) => ({ ...current, ...changes }));
  }

  function selectCategory(category: Category | null): void {
    // A default folder holds one category, so under another tab it would list nothing.
    const applyCategory = () =>
      updateFilter({ category, folderId: folder?.isDefault ? null : filter.folderId });
    if (category === 'place' && getPlacesAccess(getLibrary(), isPremium) === 'paywall')
      openPaywall(applyCategory);
    else applyCategory();
  }

  const isFolderDeleted = filter.folderId !== null && !folder;
  if (isFolderDeleted) updateFilter({ folderId: null });

  return { filter, updateFilter, selectCategory, clearFilter };
}
