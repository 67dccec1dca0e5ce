import { useState } from 'react';

import { getStickyPersonId } from '@/domain/capture/save-defaults';
import { usePerson } from '@/hooks/use-library';
import { usePreference } from '@/hooks/use-preference';

/** The recommender that Quick Add assumes: `requestedPersonId`, or that of a recent save. */
export function usePreselectedPerson(requestedPersonId: string | undefined) {
  const [lastRecommender, setLastRecommender] = usePreference('lastRecommender');
  const [personId, setPersonId] = useState(
    () => requestedPersonId ?? getStickyPersonId(lastRecommender),
  );

  function setPreselectedPersonId(nextPersonId: string | null): void {
    setPersonId(nextPersonId);
    setLastRecommender(
      nextPersonId ? { personId: nextPersonId, savedAt: new Date().toISOString() } : null,
    );
  }

  return { preselectedPerson: usePerson(personId), setPreselectedPersonId };
}
