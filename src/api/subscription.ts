import type { User } from './account';
import type { ApiClient } from './client';

export async function submitReceipt(api: ApiClient, receipt: string): Promise<User> {
  return (await api.post<User>('/subscription', { receipt })).data;
}
