import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';

import { createInvite, fetchCurrentInvite } from '@/api/connections';
import { queryKeys } from '@/api/query-keys';
import { useApi } from '@/contexts/session-context';

/** Provides a usable invite, creating one if necessary. The user must have a display name. */
export function useInvite() {
  const api = useApi();
  return useQuery({
    queryKey: queryKeys.invite(),
    queryFn: async () => (await fetchCurrentInvite(api)) ?? createInvite(api),
  });
}

/** Earlier codes stay valid, so each friend can be given their own. */
export function useCreateInvite() {
  const api = useApi();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: () => createInvite(api),
    onSuccess: (invite) => queryClient.setQueryData(queryKeys.invite(), invite),
  });
}
