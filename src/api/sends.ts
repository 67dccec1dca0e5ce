import type { ApiClient } from './client';
import type { components } from './generated/schema';

type Schemas = components['schemas'];

export type SendRequest = Schemas['SendRequest'];
export type SendResult = Schemas['SendResult'];

/** `request.id` is the idempotency key: a retry with the same id is delivered once. */
export async function createSend(api: ApiClient, request: SendRequest): Promise<SendResult[]> {
  return (await api.post<Schemas['SendResults']>('/sends', request)).data.results;
}
