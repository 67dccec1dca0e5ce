import { once } from 'node:events';
import { createServer, type RequestListener } from 'node:http';
import type { AddressInfo } from 'node:net';

/** Starts an HTTP server on a free port of the loopback interface. */
export async function startLocalServer(listener?: RequestListener) {
  const server = createServer(listener).listen(0, '127.0.0.1');
  await once(server, 'listening');
  const { port } = server.address() as AddressInfo;
  return { port, url: `http://127.0.0.1:${port}`, stop: () => server[Symbol.asyncDispose]() };
}

export async function findFreePort(): Promise<number> {
  const { port, stop } = await startLocalServer();
  await stop();
  return port;
}
