import type { LiveSocket } from '@/services/web-socket';
import { LiveConnection } from '@/sync/live-connection';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

function setUpConnection() {
  const sockets: Record<string, jest.Mock>[] = [];
  const createWebSocket = jest.fn(() => {
    const socket = { send: jest.fn(), close: jest.fn() };
    sockets.push(socket);
    return socket as unknown as LiveSocket;
  });
  const live = new LiveConnection({ apiUrl: 'https://sayso.test', createWebSocket }, 'secret');
  const onInboxHint = jest.fn();
  live.subscribe('inbox', onInboxHint);
  live.connect();
  const receive = (type: string) => sockets.at(-1)?.onmessage?.({ data: JSON.stringify({ type }) });
  return { live, sockets, createWebSocket, onInboxHint, receive };
}

test('sends the token as the first message, not in the URL', () => {
  const { sockets, createWebSocket } = setUpConnection();
  sockets[0]?.onopen?.();
  expect(createWebSocket).toHaveBeenCalledWith('wss://sayso.test/api/v1/live');
  expect(sockets[0]?.send).toHaveBeenCalledWith('{"token":"secret"}');
});

test('a listener receives only its type of hint', () => {
  const { receive, onInboxHint } = setUpConnection();
  ['library', 'ping', 'inbox'].forEach(receive);
  expect(onInboxHint).toHaveBeenCalledTimes(1);
});

test('a new connection notifies every listener', () => {
  const { receive, onInboxHint } = setUpConnection();
  receive('ready');
  expect(onInboxHint).toHaveBeenCalledTimes(1);
});

test('reconnects after a close', () => {
  const { sockets } = setUpConnection();
  sockets[0]?.onclose?.({ code: 1006 });
  jest.advanceTimersByTime(1000);
  expect(sockets).toHaveLength(2);
});

test('replaces a connection that has stopped sending pings', () => {
  const { sockets, receive } = setUpConnection();
  jest.advanceTimersByTime(50_000);
  receive('ping');
  jest.advanceTimersByTime(50_000);
  expect(sockets).toHaveLength(1);
  jest.advanceTimersByTime(10_000);
  expect(sockets).toHaveLength(2);
});

test('stays closed after disconnect', () => {
  const { live, sockets } = setUpConnection();
  live.disconnect();
  jest.advanceTimersByTime(600_000);
  expect(sockets).toHaveLength(1);
});
