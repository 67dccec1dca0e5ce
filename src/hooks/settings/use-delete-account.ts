import { useMutation } from '@tanstack/react-query';

import { deleteAccount } from '@/api/account';
import { useSession } from '@/contexts/session-context';

export function useDeleteAccount() {
  const { api, endSession } = useSession();
  return useMutation({
    async mutationFn() {
      await deleteAccount(api);
      await endSession('account_deleted');
    },
  });
}
