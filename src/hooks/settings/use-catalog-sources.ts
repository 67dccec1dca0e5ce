import { useQuery } from '@tanstack/react-query';

import { fetchCatalogSources } from '@/api/catalog';
import { queryKeys } from '@/api/query-keys';
import { useApi } from '@/contexts/session-context';

export function useCatalogSources() {
  const api = useApi();
  return useQuery({
    queryKey: queryKeys.catalogSources(),
    queryFn: () => fetchCatalogSources(api),
  });
}
