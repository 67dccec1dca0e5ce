import { useMemo } from 'react';

import type { Library } from '@/domain/library';
import { queryItems, type LibraryFilter, type SortOrder } from '@/domain/library-query';
import { useLibrary } from '@/hooks/use-library';

function createIdsSelector(filter: LibraryFilter, sortOrder: SortOrder) {
  let lastLibrary: Library | undefined;
  let itemIds: string[] = [];
  return (library: Library): string[] => {
    if (library !== lastLibrary) {
      const nextIds = queryItems(library, filter, sortOrder).map((item) => item.id);
      const isUnchanged =
        nextIds.length === itemIds.length && nextIds.every((id, index) => id === itemIds[index]);
      if (!isUnchanged) itemIds = nextIds;
      lastLibrary = library;
    }
    return itemIds;
  };
}

/** Re-renders only when the matching ids or their order change, so a check-off leaves the list alone. */
export function useItemIds(filter: LibraryFilter, sortOrder: SortOrder): string[] {
  return useLibrary(useMemo(() => createIdsSelector(filter, sortOrder), [filter, sortOrder]));
}
