import type { ApiClient } from './client';
import type { components } from './generated/schema';

export type SourceCredit = components['schemas']['SourceCredit'];

export async function fetchCatalogSources(api: ApiClient): Promise<SourceCredit[]> {
  return (await api.get<components['schemas']['SourceCredits']>('/catalog/sources')).data.sources;
}
