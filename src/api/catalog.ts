import type { CatalogIdentifier } from '@/domain/capture/links';
import { LIMITS, truncateToCodePoints } from '@/domain/limits';
import type { Category } from '@/domain/records';
import type { Coordinates } from '@/services/location';

import type { ApiClient } from './client';
import type { components } from './generated/schema';

type Schemas = components['schemas'];

export type CatalogResult = Schemas['CatalogResult'];
export type SourceCredit = Schemas['SourceCredit'];

interface SearchScope {
  /** Null searches every category except places. */
  category: Category | null;
  /** Favors nearby places. It is not sent with any other category. */
  coordinates: Coordinates | null;
}

async function fetchResults(
  api: ApiClient,
  path: string,
  params: object,
  signal: AbortSignal,
): Promise<CatalogResult[]> {
  return (await api.get<Schemas['CatalogResults']>(path, { params, signal })).data.results;
}

export function searchCatalog(
  api: ApiClient,
  text: string,
  { category, coordinates }: SearchScope,
  signal: AbortSignal,
): Promise<CatalogResult[]> {
  const query = truncateToCodePoints(text, LIMITS.title);
  return category === 'place'
    ? fetchResults(api, '/places/search', { query, ...coordinates }, signal)
    : fetchResults(api, '/catalog/search', { query, category }, signal);
}

/** Resolves to one result or none. */
export function lookUpIdentifier(
  api: ApiClient,
  identifier: CatalogIdentifier,
  signal: AbortSignal,
): Promise<CatalogResult[]> {
  return fetchResults(api, '/catalog/lookup', identifier, signal);
}

/** Resolves to null when the catalog no longer has `entryId`. */
export async function fetchCatalogEntry(
  api: ApiClient,
  entryId: string,
  signal: AbortSignal,
): Promise<CatalogResult | null> {
  const [entry] = await fetchResults(
    api,
    `/catalog/entries/${encodeURIComponent(entryId)}`,
    {},
    signal,
  );
  return entry ?? null;
}

export async function fetchCatalogSources(api: ApiClient): Promise<SourceCredit[]> {
  return (await api.get<Schemas['SourceCredits']>('/catalog/sources')).data.sources;
}
