import type { User } from '@/api/account';
import type { Session } from '@/api/auth';
import { createId } from '@/lib/create-id';
import type { LiveSocket } from '@/services/web-socket';

import { HttpError, Router, type Handler, type Method, type ServerRequest } from './router';
import { ServerAccount } from './server-account';

export interface PrivateRequest<Body = unknown> extends ServerRequest<Body> {
  account: ServerAccount;
}

/** The API for screen tests: accounts, sessions, routing and live hints, with no business rules. */
export class InMemoryServer extends Router {
  /** Keyed by user id. Deleting an entry deletes the account. */
  readonly accounts = new Map<string, ServerAccount>();
  /** Maps a token to its user id. Deleting an entry revokes the session. */
  readonly sessions = new Map<string, string>();
  pullPageSize = 1000;

  createAccount(fields: Partial<User> = {}): ServerAccount {
    const account = new ServerAccount({
      id: createId(),
      email: `user${this.accounts.size + 1}@sayso.test`,
      displayName: null,
      isPremium: false,
      premiumUntil: null,
      createdAt: new Date().toISOString(),
      ...fields,
    });
    this.accounts.set(account.user.id, account);
    return account;
  }

  createSession({ user }: ServerAccount): Session {
    const token = createId();
    this.sessions.set(token, user.id);
    return { token, user };
  }

  /** Like `addPublicRoute`, for a route that needs a session. */
  addRoute<Body>(method: Method, path: string, handler: Handler<PrivateRequest<Body>>): () => void {
    return this.addPublicRoute<Body>(method, path, (request) =>
      handler({ ...request, account: this.authenticate(request.token) }),
    );
  }

  createWebSocket = (): LiveSocket => {
    let removeListener: (() => void) | undefined;
    const socket = {
      onopen: null as (() => void) | null,
      onmessage: null as ((event: { data: string }) => void) | null,
      onclose: null,
      close: () => removeListener?.(),
      send: (text: string) => {
        const deliver = (type: string) =>
          this.isReachable && socket.onmessage?.({ data: JSON.stringify({ type }) });
        const account = this.accounts.get(this.sessions.get(JSON.parse(text).token) ?? '');
        removeListener = account?.hints.subscribe(deliver);
        if (account) deliver('ready');
      },
    };
    void Promise.resolve().then(() => socket.onopen?.());
    return socket;
  };

  private authenticate(token = ''): ServerAccount {
    const userId = this.sessions.get(token);
    if (!userId) throw new HttpError(401, 'session_expired');
    const account = this.accounts.get(userId);
    if (!account) throw new HttpError(401, 'account_deleted');
    return account;
  }
}
