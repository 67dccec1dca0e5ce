import { useMemo } from 'react';

import type { ImportJob } from '@/api/imports';
import { useLibrary } from '@/hooks/use-library';

/** Returns the items that `job` kept as typed and that still have no catalog match. */
export function useUnmatchedItemIds(job: ImportJob | undefined): string[] {
  const items = useLibrary((library) => library.items);
  const ids = job?.summary?.unmatchedItemIds;
  return useMemo(() => ids?.filter((id) => items.get(id)?.externalId === null) ?? [], [ids, items]);
}
