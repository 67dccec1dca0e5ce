import { useMutation, useQuery } from '@tanstack/react-query';

import { createAppleSession, createSession, requestSignInCode } from '@/api/auth';
import { queryKeys } from '@/api/query-keys';
import { useServices } from '@/contexts/services-context';
import { useSession } from '@/contexts/session-context';

export function useRequestCode() {
  const { api } = useSession();
  return useMutation({ mutationFn: (email: string) => requestSignInCode(api, email) });
}

export function useSignInWithCode(email: string) {
  const { api, signIn } = useSession();
  return useMutation({
    mutationFn: async (code: string) => signIn(await createSession(api, email, code)),
  });
}

export function useIsAppleSignInAvailable(): boolean {
  const { appleSignIn } = useServices();
  const { data = false } = useQuery({
    queryKey: queryKeys.appleSignIn(),
    queryFn: () => appleSignIn.isAvailable(),
  });
  return data;
}

export function useSignInWithApple() {
  const { appleSignIn } = useServices();
  const { api, signIn } = useSession();
  return useMutation({
    async mutationFn() {
      const credential = await appleSignIn.signIn();
      if (credential) await signIn(await createAppleSession(api, credential));
    },
  });
}
