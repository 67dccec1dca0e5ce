import type { ApiClient } from './client';

export interface User {
  id: string;
  email: string | null;
  displayName: string | null;
  isPremium: boolean;
  premiumUntil: string | null;
  createdAt: string;
}

export async function fetchAccount(api: ApiClient): Promise<User> {
  return (await api.get<User>('/account')).data;
}

export async function updateAccount(
  api: ApiClient,
  fields: { displayName: string },
): Promise<User> {
  return (await api.patch<User>('/account', fields)).data;
}

export async function deleteAccount(api: ApiClient): Promise<void> {
  await api.delete('/account');
}
