import { useRef, useState } from 'react';

import { updateRecord } from '@/domain/edits';
import { getItem } from '@/domain/library';
import { resolvePersonSelection, selectPerson } from '@/domain/person-selection';
import { getRecommenders, updateRecommender } from '@/domain/recommenders';
import { useApplyEdits, useGetLibrary } from '@/hooks/use-library';
import { createId } from '@/lib/create-id';
import type { RecommendationValues } from '@/schemas/recommendation';

/** Reads and writes an item's note and the recommender identified by `Recommender.noteId`. */
export function useRecommendationEditor(itemId: string, noteId: string | null) {
  const getLibrary = useGetLibrary();
  const applyEdits = useApplyEdits();

  // If the server merges the item during editing, edits still go to the original `id`. The server
  // then adds them to the surviving item rather than overwriting that item's recommender and note.
  const [initial] = useState(() => {
    const item = getItem(getLibrary(), itemId);
    const recommenders = item ? getRecommenders(getLibrary(), item) : [];
    const recommender = recommenders.find((candidate) => candidate.noteId === noteId);
    return {
      id: item?.id ?? itemId,
      personId: recommender?.person?.id ?? null,
      reason: recommender?.reason ?? '',
      note: item?.note ?? '',
    };
  });
  const saved = useRef(initial);

  /** Writes only the fields that differ from the last save, and returns the chosen person's id. */
  function saveValues({ person, reason, note }: RecommendationValues): string | null {
    const { personId, edits } = resolvePersonSelection(getLibrary(), person, createId());
    if (personId !== saved.current.personId || reason !== saved.current.reason) {
      edits.push(updateRecommender(initial.id, noteId, { personId, reason: reason || null }));
    }
    if (note !== saved.current.note) {
      edits.push(updateRecord('item', initial.id, { note: note || null }));
    }
    applyEdits(edits);
    saved.current = { id: initial.id, personId, reason, note };
    return personId;
  }

  const initialValues: RecommendationValues = {
    person: selectPerson(initial.personId),
    reason: initial.reason,
    note: initial.note,
  };
  return { initialValues, saveValues };
}
