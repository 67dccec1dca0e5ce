import { useMemo } from 'react';

import { rankPeople } from '@/domain/person-selection';
import type { Person } from '@/domain/records';
import { useGetLibrary, useLibrary } from '@/hooks/use-library';

/** Recent and frequent recommenders first. Edits to items do not reorder the result. */
export function useRankedPeople(): Person[] {
  const getLibrary = useGetLibrary();
  const people = useLibrary((library) => library.people);
  return useMemo(() => rankPeople({ ...getLibrary(), people }), [getLibrary, people]);
}
