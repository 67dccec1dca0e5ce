import type { PushChange } from '@/api/sync';
import { createInMemoryServer } from '@dev/in-memory-server';

import { SyncDevice } from './sync-device';

const devices: SyncDevice[] = [];

afterEach(() => Promise.all(devices.splice(0).map((device) => device.close())));

/** One account on the in-memory server, and a device of it that has not synced yet. */
export async function setUpDevice() {
  const server = createInMemoryServer();
  const account = server.createAccount();
  const { token, user } = server.createSession(account);
  const device = await SyncDevice.launch({
    userId: user.id,
    token,
    apiUrl: '',
    httpAdapter: server.httpAdapter,
  });
  devices.push(device);

  function getPushes(): PushChange[][] {
    return server.requests
      .filter(({ path }) => path === '/sync/push')
      .map(({ body }) => (body as { changes: PushChange[] }).changes);
  }
  return { server, account, device, getPushes };
}
