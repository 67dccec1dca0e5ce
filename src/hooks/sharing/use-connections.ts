import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import { useCallback } from 'react';

import { deleteConnection, fetchConnections, redeemInvite } from '@/api/connections';
import { queryKeys } from '@/api/query-keys';
import { useApi } from '@/contexts/session-context';
import { findLinkedPerson } from '@/domain/person-edits';
import type { Person } from '@/domain/records';
import { useLibrary } from '@/hooks/use-library';

export function useConnections() {
  const api = useApi();
  return useQuery({
    queryKey: queryKeys.connections(),
    queryFn: () => fetchConnections(api),
    // Live hints keep the list current, and every person card observes it.
    refetchOnMount: false,
  });
}

/** Also refetches the invite, because a new connection may have used it. */
export function useRefreshConnections(): () => Promise<unknown> {
  const queryClient = useQueryClient();
  return useCallback(
    () =>
      Promise.all([
        queryClient.invalidateQueries({ queryKey: queryKeys.connections() }),
        queryClient.invalidateQueries({ queryKey: queryKeys.invite() }),
      ]),
    [queryClient],
  );
}

export function useRedeemInvite() {
  const api = useApi();
  const refreshConnections = useRefreshConnections();
  return useMutation({
    mutationFn: (code: string) => redeemInvite(api, code),
    onSuccess: refreshConnections,
  });
}

export function useDeleteConnection() {
  const api = useApi();
  const refreshConnections = useRefreshConnections();
  return useMutation({
    mutationFn: (connectionId: string) => deleteConnection(api, connectionId),
    onSettled: refreshConnections,
  });
}

/** Returns a function that names another user. A linked person's name overrides `displayName`. */
export function useGetUserName(): (user: { userId: string; displayName: string }) => string {
  const people = useLibrary((library) => library.people);
  return useCallback(
    ({ userId, displayName }) => findLinkedPerson(people, userId)?.name ?? displayName,
    [people],
  );
}

/** False once the linked connection is known to be removed. Offline, the link itself decides. */
export function useIsConnected({ connectionUserId }: Person): boolean {
  const { data: connections } = useConnections();
  return (
    connections?.some(({ userId }) => userId === connectionUserId) ?? connectionUserId !== null
  );
}
