import type { ApiClient } from './client';
import type { components } from './generated/schema';

type Schemas = components['schemas'];

export type Invite = Schemas['Invite'];
export type Connection = Schemas['Connection'];

/** Returns the newest invite that is neither used nor expired, or null. */
export async function fetchCurrentInvite(api: ApiClient): Promise<Invite | null> {
  return (await api.get<Schemas['CurrentInvite']>('/invites/current')).data.invite;
}

export async function createInvite(api: ApiClient): Promise<Invite> {
  return (await api.post<Invite>('/invites')).data;
}

export async function redeemInvite(api: ApiClient, code: string): Promise<Connection> {
  return (await api.post<Connection>('/invites/redeem', { code })).data;
}

export async function fetchConnections(api: ApiClient): Promise<Connection[]> {
  return (await api.get<Schemas['ConnectionList']>('/connections')).data.connections;
}

export async function deleteConnection(api: ApiClient, connectionId: string): Promise<void> {
  await api.delete(`/connections/${connectionId}`);
}
