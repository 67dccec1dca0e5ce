import type {
  Entity,
  Folder,
  Goal,
  Item,
  Person,
  RankedList,
  RecommenderNote,
  Season,
} from '@/domain/records';

import type { ApiClient } from './client';

export interface PushChange {
  entity: Entity;
  id: string;
  updatedAt: string;
  fields: Record<string, unknown>;
  deleted?: boolean | null;
}
export interface PushResult {
  id: string;
  status: 'applied' | 'merged' | 'rejected';
  code?: string | null;
  survivingId?: string | null;
}
export interface PullPage {
  items: Item[];
  seasons: Season[];
  recommenderNotes: RecommenderNote[];
  people: Person[];
  folders: Folder[];
  goals: Goal[];
  rankedLists: RankedList[];
  deletions: { entity: Entity; id: string; survivingId?: string | null }[];
  cursor: string;
  hasMore: boolean;
  serverTime: string;
}

/** Longer than the default, since a request can carry 1,000 records over a slow connection. */
const SYNC_TIMEOUT_MS = 20_000;

export async function pushChanges(
  api: ApiClient,
  changes: PushChange[],
  signal: AbortSignal,
): Promise<PushResult[]> {
  const response = await api.post<{ results: PushResult[] }>(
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
