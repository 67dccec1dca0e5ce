import type { ApiClient } from './client';
import type { components } from './generated/schema';

export type User = components['schemas']['Account'];

export async function fetchAccount(api: ApiClient): Promise<User> {
  return (await api.get<User>('/account')).data;
}

export async function updateAccount(
  api: ApiClient,
  fields: components['schemas']['AccountUpdate'],
): Promise<User> {
  return (await api.patch<User>('/account', fields)).data;
}

export async function deleteAccount(api: ApiClient): Promise<void> {
  await api.delete('/account');
}
