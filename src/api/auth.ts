import type { AppleCredential } from '@/services/apple-sign-in';

import type { User } from './account';
import type { ApiClient } from './client';

export interface Session {
  token: string;
  user: User;
}

export async function requestSignInCode(api: ApiClient, email: string): Promise<void> {
  await api.post('/auth/codes', { email });
}

export async function createSession(api: ApiClient, email: string, code: string): Promise<Session> {
  return (await api.post<Session>('/auth/sessions', { email, code })).data;
}

export async function createAppleSession(
  api: ApiClient,
  credential: AppleCredential,
): Promise<Session> {
  return (await api.post<Session>('/auth/apple', credential)).data;
}

export async function revokeSession(api: ApiClient): Promise<void> {
  await api.delete('/auth/sessions/current');
}
