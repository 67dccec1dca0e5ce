import { useRef } from 'react';
import { useStore } from 'zustand';
import { shallow, useShallow } from 'zustand/shallow';

import { useAccount } from '@/contexts/account-context';
import type { RecordEdit } from '@/domain/edits';
import { getItem, getPerson, getSeasons, type Library } from '@/domain/library';
import { getRecommenders, type Recommender } from '@/domain/recommenders';
import type { Item, Person, Season } from '@/domain/records';

/**
 * Re-renders when the selected value changes by identity. `selector` runs on every edit and must
 * not build a new object: select the maps, and derive from them in `useMemo`.
 */
export function useLibrary<T>(selector: (library: Library) => T): T {
  return useStore(useAccount().store.state, (state) => selector(state.library));
}

/** Like `useLibrary`, for a selector that builds an array or object. Compares one level deep. */
export function useLibraryShallow<T>(selector: (library: Library) => T): T {
  return useLibrary(useShallow(selector));
}

/** Returns a stable function that reads the current library in an event handler. */
export function useGetLibrary(): () => Library {
  return useAccount().store.getLibrary;
}

/** Returns the stable function that commits edits and returns the edits that undo them. */
export function useApplyEdits(): (edits: readonly RecordEdit[]) => RecordEdit[] {
  return useAccount().store.applyEdits;
}

/** Follows a merge, so the result's `id` can differ from `itemId`. Undefined once deleted. */
export function useItem(itemId: string): Item | undefined {
  return useLibrary((library) => getItem(library, itemId));
}

export function usePerson(personId: string | null): Person | undefined {
  return useLibrary((library) => getPerson(library, personId));
}

export function useSeasons(itemId: string): readonly Season[] {
  return useLibrary((library) => getSeasons(library, itemId));
}

function areRecommendersEqual(first: Recommender[], second: Recommender[]): boolean {
  return (
    first.length === second.length && first.every((entry, index) => shallow(entry, second[index]))
  );
}

export function useRecommenders(item: Item): Recommender[] {
  const previous = useRef<Recommender[]>([]);
  return useLibrary((library) => {
    const recommenders = getRecommenders(library, item);
    if (!areRecommendersEqual(previous.current, recommenders)) previous.current = recommenders;
    return previous.current;
  });
}
