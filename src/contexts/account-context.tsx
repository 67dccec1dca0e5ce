import {
  createContext,
  use,
  useEffect,
  useState,
  type PropsWithChildren,
  type ReactNode,
} from 'react';

import { useServices } from '@/contexts/services-context';
import { useSession } from '@/contexts/session-context';
import { useAccountLifecycle } from '@/hooks/sync/use-account-lifecycle';
import { openAccount, startAccount, type Account, type AccountConnection } from '@/sync/account';

const AccountContext = createContext<Account | null>(null);

interface OpenResult {
  connection: AccountConnection;
  account?: Account;
  error?: unknown;
}

/**
 * Opens the signed-in account's local data and keeps it in sync. Renders `fallback` until it is
 * open. A storage read failure is thrown to the error boundary, since starting with an empty
 * library would overwrite the stored one.
 */
export function AccountProvider({
  fallback = null,
  children,
}: PropsWithChildren<{ fallback?: ReactNode }>) {
  const services = useServices();
  const { connection } = useSession();
  const [result, setResult] = useState<OpenResult>();

  useEffect(() => {
    if (!connection) return;
    let isCurrent = true;
    let stopAccount: (() => void) | undefined;
    openAccount(services, connection).then(
      (account) => {
        if (!isCurrent) return;
        stopAccount = startAccount(account, services.network);
        setResult({ connection, account });
      },
      (error: unknown) => isCurrent && setResult({ connection, error }),
    );
    return () => {
      isCurrent = false;
      stopAccount?.();
    };
  }, [connection, services]);

  const current = result?.connection === connection ? result : undefined;
  useAccountLifecycle(current?.account);

  if (!current) return fallback;
  if (!current.account) throw current.error;
  return <AccountContext value={current.account}>{children}</AccountContext>;
}

export function useAccount(): Account {
  const account = use(AccountContext);
  if (!account) throw new Error('useAccount must be called inside AccountProvider');
  return account;
}
