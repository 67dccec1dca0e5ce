import { updateAccount } from '@/api/account';
import { useSession, useUser } from '@/contexts/session-context';

export function useDisplayName() {
  const { api, setUser } = useSession();
  const { displayName } = useUser();

  async function saveDisplayName(name: string): Promise<void> {
    setUser(await updateAccount(api, { displayName: name }));
  }

  return { displayName, saveDisplayName };
}
