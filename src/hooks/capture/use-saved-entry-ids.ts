import { useMemo } from 'react';

import { useLibrary } from '@/hooks/use-library';

/** The ids of the catalog entries that the library's items are matched with. */
export function useSavedEntryIds(): ReadonlySet<string | null> {
  const items = useLibrary((library) => library.items);
  return useMemo(() => new Set(Array.from(items.values(), (item) => item.externalId)), [items]);
}
