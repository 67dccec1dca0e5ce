import { randomUUID } from 'node:crypto';

import { createItem } from '@/domain/items';
import { disabledCrashReporter } from '@/services/crash-reporter';
import { openAccount } from '@/sync/account';
import { SessionStore } from '@/sync/session-store';
import { FakeFiles } from '@dev/fakes/fake-files';
import { createFakeTokenStorage } from '@dev/fakes/fake-token-storage';
import { MemoryStorage } from '@dev/fakes/memory-storage';
import { createInMemoryServer } from '@dev/in-memory-server';

/** A signed-in device that holds one queued item and one queued photo. */
async function setUpSession() {
  const server = createInMemoryServer();
  const services = {
    apiUrl: '',
    crashReporter: disabledCrashReporter,
    createWebSocket: server.createWebSocket,
    files: new FakeFiles(),
    httpAdapter: server.httpAdapter,
    keyValueStorage: new MemoryStorage(),
    tokenStorage: createFakeTokenStorage(new MemoryStorage()),
  };
  const session = new SessionStore(services);

  async function openCurrentAccount() {
    const { connection } = session.state.getState();
    if (!connection) throw new Error('The session is signed out');
    const account = await openAccount(services, connection);
    async function syncOnce() {
      await account.engine.syncNow();
      account.engine.stop();
      await account.store.close();
    }
    return { ...account, api: connection.api, syncOnce };
  }

  const owner = server.createAccount();
  await session.signIn(server.createSession(owner));
  const account = await openCurrentAccount();
  const { store, photos } = account;
  store.applyEdits(
    createItem(store.getLibrary(), { id: randomUUID(), category: 'book', title: 'Emma' }),
  );
  await store.flush();
  await photos.add(
    'photo-id',
    'item-id',
    await services.files.createTextFile('a.jpg', 'image/jpeg', ''),
  );
  return { server, services, session, owner, account, openCurrentAccount };
}

test('a launch restores the session without a request', async () => {
  const { server, services, owner } = await setUpSession();
  const relaunched = new SessionStore(services);
  await relaunched.restore();
  expect(relaunched.state.getState()).toMatchObject({ status: 'signedIn', user: owner.user });
  expect(server.requests).toEqual([]);
});

test('after a 401 the same user resumes the queue', async () => {
  const { server, session, owner, account, openCurrentAccount } = await setUpSession();
  server.sessions.clear();
  await account.syncOnce();
  expect(session.state.getState().signOutReason).toBe('session_expired');

  await session.signIn(server.createSession(owner));
  await (await openCurrentAccount()).syncOnce();
  expect(owner.getRecords('item')).toMatchObject([{ title: 'Emma' }]);
});

test('after a 401 another user neither sees nor uploads the queue', async () => {
  const { server, session, account, openCurrentAccount } = await setUpSession();
  server.sessions.clear();
  await account.syncOnce();

  const stranger = server.createAccount();
  await session.signIn(server.createSession(stranger));
  const strangerAccount = await openCurrentAccount();
  await strangerAccount.syncOnce();
  expect(strangerAccount.store.getLibrary().items.size).toBe(0);
  expect(stranger.getRecords('item')).toEqual([]);
});

test('a 401 for an earlier session does not end the current one', async () => {
  const { server, session, owner, account } = await setUpSession();
  server.sessions.clear();
  await session.signIn(server.createSession(owner));
  await account.syncOnce();
  expect(session.state.getState().status).toBe('signedIn');
});

test('a deleted account’s data is cleared', async () => {
  const { server, services, session, account } = await setUpSession();
  server.accounts.clear();
  await account.syncOnce();
  await new Promise(setImmediate);
  expect(session.state.getState().signOutReason).toBe('account_deleted');
  expect(services.keyValueStorage.values.size).toBe(0);
});

test('signing out offline clears the token, the records and queued photos', async () => {
  const { server, services, session } = await setUpSession();
  server.isReachable = false;
  await session.signOut();
  expect(await services.tokenStorage.getToken()).toBeNull();
  expect(services.keyValueStorage.values.size).toBe(0);
  expect(services.files.storedFiles.size).toBe(0);
});

test('a sync that ends after sign-out writes nothing', async () => {
  const { server, services, session, account } = await setUpSession();
  server.addRoute('DELETE', '/auth/sessions/current', () => undefined);
  await session.signOut();
  await account.syncOnce();
  expect(services.keyValueStorage.values.size).toBe(0);
});

test('signing out clears cached images and temporary files', async () => {
  const { services, session } = await setUpSession();
  const clearCache = jest.spyOn(services.files, 'clearCache');
  await session.signOut();
  expect(clearCache).toHaveBeenCalledTimes(1);
});
