import type { Connection, Invite } from '@/api/connections';
import type { InboxEntry, InboxEntryState, InboxPage } from '@/api/inbox';
import type { PushSettings } from '@/api/push';
import type { SendRequest, SendResult } from '@/api/sends';
import { createItem } from '@/domain/items';
import { createEmptyLibrary } from '@/domain/library';
import { createId } from '@/lib/create-id';

import { HttpError } from './router';
import type { InMemoryServer } from './server';
import type { ServerAccount } from './server-account';

const INVITE_LIFETIME_MS = 7 * 24 * 60 * 60 * 1000;

interface SharingState {
  /** Oldest first. */
  invites: Invite[];
  connections: Connection[];
  /** Newest first. */
  entries: InboxEntry[];
  inboxPageSize: number;
  pushSettings: PushSettings;
}

const states = new WeakMap<ServerAccount, SharingState>();

/** Returns the account's mutable sharing data, for seeding and inspection. */
export function getSharingState(account: ServerAccount): SharingState {
  const state = states.get(account) ?? {
    invites: [],
    connections: [],
    entries: [],
    inboxPageSize: 20,
    pushSettings: { pushToken: null, isEnabled: true },
  };
  states.set(account, state);
  return state;
}

/** Gives `account` a connection to `other`. Only that side is stored. */
export function addConnection(account: ServerAccount, other: ServerAccount): Connection {
  const connection = {
    id: createId(),
    userId: other.user.id,
    displayName: other.user.displayName ?? '',
    createdAt: new Date().toISOString(),
  };
  getSharingState(account).connections.push(connection);
  account.hints.emit('connections');
  return connection;
}

export function deliverEntry(
  account: ServerAccount,
  fields: Pick<InboxEntry, 'payload'> & Partial<InboxEntry>,
): InboxEntry {
  const entry: InboxEntry = {
    id: createId(),
    kind: 'recommendation',
    verdict: null,
    senderId: null,
    senderName: null,
    message: null,
    state: 'unread',
    sentAt: new Date().toISOString(),
    itemId: null,
    isDuplicate: false,
    recommenderNoteId: null,
    ...fields,
  };
  getSharingState(account).entries.unshift(entry);
  account.hints.emit('inbox');
  return entry;
}

function addConnectionRoutes(server: InMemoryServer): void {
  server.addRoute('GET', '/invites/current', ({ account }) => ({
    invite: getSharingState(account).invites.at(-1) ?? null,
  }));
  server.addRoute('POST', '/invites', ({ account }): Invite => {
    const code = createId().slice(0, 8).toUpperCase();
    const invite = { code, expiresAt: new Date(Date.now() + INVITE_LIFETIME_MS).toISOString() };
    getSharingState(account).invites.push(invite);
    return invite;
  });
  server.addRoute<{ code: string }>('POST', '/invites/redeem', ({ account, body }): Connection => {
    const owner = [...server.accounts.values()].find((candidate) =>
      getSharingState(candidate).invites.some(({ code }) => code === body.code),
    );
    if (!owner) throw new HttpError(400, 'invalid_invite_code');
    return addConnection(account, owner);
  });
  server.addRoute('GET', '/connections', ({ account }) => ({
    connections: getSharingState(account).connections,
  }));
  server.addRoute('DELETE', '/connections/{id}', ({ account, params }) => {
    const state = getSharingState(account);
    state.connections = state.connections.filter(({ id }) => id !== params.id);
  });
}

function addInboxRoutes(server: InMemoryServer): void {
  server.addRoute('GET', '/inbox', ({ account, query }): InboxPage => {
    const { entries, inboxPageSize } = getSharingState(account);
    const visibleEntries = entries.filter(({ state }) => state !== 'dismissed');
    const start = Number(query.cursor ?? 0);
    const end = start + inboxPageSize;
    return {
      entries: visibleEntries.slice(start, end),
      nextCursor: end < visibleEntries.length ? String(end) : null,
    };
  });
  server.addRoute('GET', '/inbox/unread-count', ({ account }) => ({
    count: getSharingState(account).entries.filter(({ state }) => state === 'unread').length,
  }));
  server.addRoute<{ ids: string[] }>('POST', '/inbox/read', ({ account, body }) => {
    for (const entry of getSharingState(account).entries) {
      if (entry.state === 'unread' && body.ids.includes(entry.id)) entry.state = 'read';
    }
  });
  server.addRoute<{ state: InboxEntryState }>(
    'PATCH',
    '/inbox/{id}',
    ({ account, params, body }): InboxEntry => {
      const entry = getSharingState(account).entries.find(({ id }) => id === params.id);
      if (!entry) throw new HttpError(404, 'not_found');
      entry.state = body.state;
      if (body.state === 'accepted') {
        entry.itemId = createId();
        const draft = { ...entry.payload, id: entry.itemId, reason: entry.message };
        account.applyEdits(createItem(createEmptyLibrary(account.user.id), draft));
      }
      return entry;
    },
  );
}

export function addSharingRoutes(server: InMemoryServer): void {
  addConnectionRoutes(server);
  addInboxRoutes(server);
  // Tests read what was sent from `server.requests`.
  server.addRoute<SendRequest>('POST', '/sends', ({ account, body }): { results: SendResult[] } => {
    const connectedIds = getSharingState(account).connections.map(({ userId }) => userId);
    return {
      results: body.recipientIds.map((recipientId) => ({
        recipientId,
        status: connectedIds.includes(recipientId) ? 'delivered' : 'not_connected',
      })),
    };
  });
  server.addRoute('GET', '/account/push', ({ account }) => getSharingState(account).pushSettings);
  server.addRoute<PushSettings>('PUT', '/account/push', ({ account, body }): PushSettings => {
    getSharingState(account).pushSettings = body;
    return body;
  });
}
