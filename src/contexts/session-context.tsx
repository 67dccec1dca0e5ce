import { QueryClientProvider } from '@tanstack/react-query';
import { createContext, use, useEffect, useMemo, type PropsWithChildren } from 'react';
import { useStore } from 'zustand';

import type { User } from '@/api/account';
import { createApiClient, type ApiClient } from '@/api/client';
import { createQueryClient } from '@/api/query-client';
import { useServices } from '@/contexts/services-context';
import { hasPremium } from '@/domain/entitlements';
import { SessionStore, type SessionState } from '@/sync/session-store';

type SessionActions = Pick<SessionStore, 'signIn' | 'signOut' | 'endSession' | 'setUser'>;
export type SessionContextValue = SessionState & SessionActions & { api: ApiClient };

const SessionContext = createContext<SessionContextValue | null>(null);

export function SessionProvider({ children }: PropsWithChildren) {
  const services = useServices();
  const store = useMemo(() => new SessionStore(services), [services]);
  const state = useStore(store.state);
  const { connection } = state;

  // One query cache per session, so that no account sees another's responses.
  const { api, queryClient } = useMemo(
    () => ({ api: connection?.api ?? createApiClient(services), queryClient: createQueryClient() }),
    [connection, services],
  );
  useEffect(() => () => queryClient.clear(), [queryClient]);
  useEffect(() => void store.restore(), [store]);

  const value = useMemo(() => {
    const { signIn, signOut, endSession, setUser } = store;
    return { ...state, api, signIn, signOut, endSession, setUser };
  }, [api, state, store]);

  return (
    <SessionContext value={value}>
      <QueryClientProvider client={queryClient}>{children}</QueryClientProvider>
    </SessionContext>
  );
}

export function useSession(): SessionContextValue {
  const session = use(SessionContext);
  if (!session) throw new Error('useSession must be called inside SessionProvider');
  return session;
}

/** The API client. It carries the session's token when signed in. */
export function useApi(): ApiClient {
  return useSession().api;
}

export function useUser(): User {
  const { user } = useSession();
  if (!user) throw new Error('useUser must be called while signed in');
  return user;
}

export function useIsPremium(): boolean {
  return hasPremium(useUser());
}
