import { keepPreviousData, useQuery } from '@tanstack/react-query';
import { useDebounce } from 'use-debounce';
import { shallow } from 'zustand/shallow';

import { lookUpIdentifier, searchCatalog, type CatalogResult } from '@/api/catalog';
import { queryKeys } from '@/api/query-keys';
import { useApi, useIsPremium } from '@/contexts/session-context';
import type { CatalogIdentifier } from '@/domain/capture/links';
import { isCategoryLocked } from '@/domain/entitlements';
import type { Category } from '@/domain/records';
import { usePlaceBias } from '@/hooks/capture/use-place-bias';
import { useIsOffline } from '@/hooks/sync/use-sync-status';

const DEBOUNCE_MS = 300;
const STALE_TIME_MS = 60_000;

export type SearchStatus = 'idle' | 'locked' | 'loading' | 'offline' | 'failed' | 'loaded';

interface SearchRequest {
  /** Their results are concatenated in order, after that of `identifier`. */
  queries: string[];
  category: Category | null;
  identifier?: CatalogIdentifier;
}

interface CatalogSearch {
  status: SearchStatus;
  /** Empty unless `status` is `loaded`. */
  results: CatalogResult[];
  retry: () => void;
}

/** True when `current` only extends or shortens `previous`, whose results can then stay visible. */
function isContinuation(previous: SearchRequest, current: SearchRequest): boolean {
  const [previousQuery = ''] = previous.queries;
  const [currentQuery = ''] = current.queries;
  return (
    previous.category === current.category &&
    shallow(previous.identifier, current.identifier) &&
    (currentQuery.startsWith(previousQuery) || previousQuery.startsWith(currentQuery))
  );
}

/** A superseded request is aborted, and its response can never replace a newer one. */
export function useCatalogSearch(request: SearchRequest): CatalogSearch {
  const { category, identifier } = request;
  const api = useApi();
  const isOffline = useIsOffline();
  const isPremium = useIsPremium();
  const isLocked = category !== null && isCategoryLocked(category, isPremium);
  const coordinates = usePlaceBias(category === 'place' && !isLocked);
  const [queries] = useDebounce(request.queries, DEBOUNCE_MS, { equalityFn: shallow });
  const isDebouncing = !shallow(queries, request.queries);
  const isEmpty = request.queries.length === 0 && !identifier;

  const { data, isError, isFetching, isPlaceholderData, refetch } = useQuery({
    queryKey: queryKeys.catalogSearch({ queries, category, identifier, coordinates }),
    queryFn: async ({ signal }) => {
      const resultLists = await Promise.all([
        identifier ? lookUpIdentifier(api, identifier, signal) : [],
        ...queries.map((query) => searchCatalog(api, query, { category, coordinates }, signal)),
      ]);
      const resultsById = new Map(resultLists.flat().map((result) => [result.id, result]));
      return { request: { queries, category, identifier }, results: [...resultsById.values()] };
    },
    enabled: !isLocked && !isEmpty && !isDebouncing,
    placeholderData: keepPreviousData,
    staleTime: STALE_TIME_MS,
    retry: false,
  });

  function getStatus(): SearchStatus {
    if (isLocked) return 'locked';
    if (isEmpty) return 'idle';
    const isCurrent = !isDebouncing && !isPlaceholderData;
    if (data && (isCurrent || (data.results.length > 0 && isContinuation(data.request, request)))) {
      return 'loaded';
    }
    if (isOffline) return 'offline';
    return isError && !isFetching && !isDebouncing ? 'failed' : 'loading';
  }

  const status = getStatus();
  const loadedResults = status === 'loaded' && data ? data.results : [];
  return {
    status,
    // A lookup is not scoped by category, so it can return a place to a free account.
    results: loadedResults.filter((result) => !isCategoryLocked(result.category, isPremium)),
    retry: () => void refetch(),
  };
}
