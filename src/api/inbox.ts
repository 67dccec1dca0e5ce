import type { Verdict } from '@/domain/records';
import type { SendPayload } from '@/domain/send-payload';

import type { ApiClient } from './client';

export interface InboxEntry {
  id: string;
  kind: 'recommendation' | 'thanks';
  verdict: Verdict | null;
  senderId: string | null;
  senderName: string | null;
  payload: SendPayload;
  message: string | null;
  state: 'unread' | 'read' | 'accepted' | 'dismissed';
  sentAt: string;
  itemId: string | null;
}
export interface InboxPage {
  entries: InboxEntry[];
  nextCursor: string | null;
}
export type UpdatedInboxEntry = InboxEntry & { isDuplicate: boolean };
export type InboxEntryState = 'read' | 'accepted' | 'dismissed';

export async function fetchInboxPage(api: ApiClient, cursor: string | null): Promise<InboxPage> {
  return (await api.get<InboxPage>('/inbox', { params: { cursor } })).data;
}

export async function fetchUnreadCount(api: ApiClient): Promise<number> {
  return (await api.get<{ count: number }>('/inbox/unread-count')).data.count;
}

export async function markEntriesRead(api: ApiClient, entryIds: string[]): Promise<void> {
  await api.post('/inbox/read', { ids: entryIds });
}

/** The state `accepted` makes the server save the item to the library. */
export async function setEntryState(
  api: ApiClient,
  entryId: string,
  state: InboxEntryState,
): Promise<UpdatedInboxEntry> {
  return (await api.patch<UpdatedInboxEntry>(`/inbox/${entryId}`, { state })).data;
}
