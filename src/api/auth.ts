import type { AppleCredential } from '@/services/apple-sign-in';

import type { ApiClient } from './client';
import type { components } from './generated/schema';

export type Session = components['schemas']['SignInResult'];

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
