import type { Verdict } from '@/domain/records';
import type { SendPayload } from '@/domain/send-payload';

import type { ApiClient } from './client';

export interface SendRequest {
  id: string;
  recipientIds: string[];
  kind: 'recommendation' | 'thanks';
  verdict?: Verdict;
  payload: SendPayload;
  message?: string | null;
}

export interface SendResult {
  recipientId: string;
  status: 'delivered' | 'not_connected';
}

/** `request.id` is the idempotency key: a retry with the same id is delivered once. */
export async function createSend(api: ApiClient, request: SendRequest): Promise<SendResult[]> {
  return (await api.post<{ results: SendResult[] }>('/sends', request)).data.results;
}
