import { API_PATH } from '@/api/client';
import { getBackoffMs } from '@/lib/task-runner';
import type { Services } from '@/services/services';
import type { LiveSocket } from '@/services/web-socket';
import { parseJson } from '@/store/account-storage';

const HINT_TYPES = ['library', 'inbox', 'connections', 'account', 'import'] as const;
export type HintType = (typeof HINT_TYPES)[number];

const SESSION_INVALID_CLOSE_CODE = 4401;
/** The server pings every 25 s, so two missed pings mean that the connection is dead. */
const IDLE_TIMEOUT_MS = 60_000;

/** The WebSocket that says what to fetch again. It carries no data and reconnects by itself. */
export class LiveConnection {
  private readonly openSocket: () => LiveSocket;
  private readonly token: string;
  private readonly subscriptions = new Set<{ type: HintType; listener: () => void }>();
  private socket: LiveSocket | null = null;
  private timer: ReturnType<typeof setTimeout> | undefined;
  private failureCount = 0;

  constructor(
    { apiUrl, createWebSocket }: Pick<Services, 'apiUrl' | 'createWebSocket'>,
    token: string,
  ) {
    this.openSocket = () => createWebSocket(`${apiUrl.replace(/^http/, 'ws')}${API_PATH}/live`);
    this.token = token;
  }

  /** Returns a function that removes the listener. */
  subscribe(type: HintType, listener: () => void): () => void {
    const subscription = { type, listener };
    this.subscriptions.add(subscription);
    return () => this.subscriptions.delete(subscription);
  }

  /** Replaces any existing connection. */
  connect(): void {
    this.disconnect();
    const socket = this.openSocket();
    this.socket = socket;
    socket.onopen = () => socket.send(JSON.stringify({ token: this.token }));
    socket.onmessage = ({ data }) => this.handleMessage(String(data));
    socket.onclose = ({ code }) => this.handleClose(code);
    this.reconnectAfter(IDLE_TIMEOUT_MS);
  }

  disconnect(): void {
    clearTimeout(this.timer);
    if (!this.socket) return;
    this.socket.onopen = this.socket.onmessage = this.socket.onclose = null;
    this.socket.close();
    this.socket = null;
  }

  private handleMessage(text: string): void {
    this.reconnectAfter(IDLE_TIMEOUT_MS);
    const type = (parseJson(text) as { type?: string } | undefined)?.type;
    if (type === 'ready') this.failureCount = 0;
    // Any hint may have been missed before `ready`.
    this.emit(HINT_TYPES.filter((hintType) => type === 'ready' || type === hintType));
  }

  private handleClose(code: number | undefined): void {
    this.reconnectAfter(getBackoffMs(++this.failureCount));
    // The 401 that answers the account request says why the session is invalid.
    if (code === SESSION_INVALID_CLOSE_CODE) this.emit(['account']);
  }

  private emit(types: readonly HintType[]): void {
    for (const { type, listener } of [...this.subscriptions]) {
      if (types.includes(type)) listener();
    }
  }

  private reconnectAfter(delayMs: number): void {
    clearTimeout(this.timer);
    this.timer = setTimeout(() => this.connect(), delayMs);
  }
}
