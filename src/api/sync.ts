import type { ApiClient } from './client';
import type { components } from './generated/schema';

type Schemas = components['schemas'];

export type PushChange = Schemas['PushRequest']['changes'][number];
export type PushResult = Schemas['ChangeResult'];
export type PullPage = Schemas['PullResponse'];

/** Longer than the default, since a request can carry 1,000 records over a slow connection. */
const SYNC_TIMEOUT_MS = 20_000;

export async function pushChanges(
  api: ApiClient,
  changes: PushChange[],
  signal: AbortSignal,
): Promise<PushResult[]> {
  const response = await api.post<Schemas['PushResponse']>(
    '/sync/push',
    { changes },
    { signal, timeout: SYNC_TIMEOUT_MS },
  );
  return response.data.results;
}

export async function pullPage(
  api: ApiClient,
  cursor: string | null,
  signal: AbortSignal,
): Promise<PullPage> {
  const response = await api.get<PullPage>('/sync/pull', {
    params: { since: cursor },
    signal,
    timeout: SYNC_TIMEOUT_MS,
  });
  return response.data;
}
