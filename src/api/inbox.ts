import type { ApiClient } from './client';
import type { components } from './generated/schema';

type Schemas = components['schemas'];

export type InboxEntry = Schemas['InboxEntry'];
export type InboxPage = Schemas['InboxPage'];
export type InboxEntryState = InboxEntry['state'];

export async function fetchInboxPage(api: ApiClient, cursor: string | null): Promise<InboxPage> {
  return (await api.get<InboxPage>('/inbox', { params: { cursor } })).data;
}

export async function fetchUnreadCount(api: ApiClient): Promise<number> {
  return (await api.get<Schemas['UnreadCount']>('/inbox/unread-count')).data.count;
}

export async function markEntriesRead(api: ApiClient, entryIds: string[]): Promise<void> {
  await api.post('/inbox/read', { ids: entryIds });
}

/** The state `accepted` makes the server save the item to the library. */
export async function setEntryState(
  api: ApiClient,
  entryId: string,
  state: InboxEntryState,
): Promise<InboxEntry> {
  return (await api.patch<InboxEntry>(`/inbox/${entryId}`, { state })).data;
}
