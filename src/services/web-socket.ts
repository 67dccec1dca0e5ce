/** The part of a WebSocket that live updates use. */
export type LiveSocket = Pick<WebSocket, 'send' | 'close' | 'onopen' | 'onmessage' | 'onclose'>;

export const createWebSocket = (url: string): LiveSocket => new WebSocket(url);
