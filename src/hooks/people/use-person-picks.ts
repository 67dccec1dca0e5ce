import { useMemo } from 'react';

import { getPicksByPerson } from '@/domain/person-picks';
import { getTrackRecords } from '@/domain/verdicts';
import { useLibrary } from '@/hooks/use-library';

/** Both maps are keyed by person id. */
export function usePersonPicks() {
  const library = useLibrary((current) => current);
  return useMemo(
    () => ({ picksByPerson: getPicksByPerson(library), trackRecords: getTrackRecords(library) }),
    [library],
  );
}
