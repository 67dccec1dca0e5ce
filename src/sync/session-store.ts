import { createStore } from 'zustand/vanilla';

import type { User } from '@/api/account';
import { revokeSession, type Session } from '@/api/auth';
import { createApiClient } from '@/api/client';
import { getImportFileKey } from '@/domain/import-draft';
import type { Services } from '@/services/services';
import { AccountStorage, parseJson } from '@/store/account-storage';

import type { AccountConnection } from './account';
import { deleteQueuedPhotoFiles } from './photo-queue';

/** Why the server ended the session. */
export type SignOutReason = 'session_expired' | 'account_deleted';

export type SessionState =
  | { status: 'loading'; user: null; connection: null; signOutReason: null }
  | { status: 'signedOut'; user: null; connection: null; signOutReason: SignOutReason | null }
  | { status: 'signedIn'; user: User; connection: AccountConnection; signOutReason: null };

type SessionServices = Pick<
  Services,
  'apiUrl' | 'crashReporter' | 'files' | 'httpAdapter' | 'keyValueStorage' | 'tokenStorage'
>;

export const USER_KEY = 'session/user';

/** Who is signed in. The token and the last known user are stored, so a launch needs no network. */
export class SessionStore {
  readonly state = createStore<SessionState>(() => ({
    status: 'loading',
    user: null,
    connection: null,
    signOutReason: null,
  }));
  private readonly services: SessionServices;

  constructor(services: SessionServices) {
    this.services = services;
  }

  async restore(): Promise<void> {
    const { tokenStorage, keyValueStorage } = this.services;
    try {
      const [token, userJson] = await Promise.all([
        tokenStorage.getToken(),
        keyValueStorage.getItem(USER_KEY),
      ]);
      const user = parseJson(userJson) as User | undefined;
      if (token && user) return this.setSignedIn({ token, user });
    } catch (error) {
      this.reportError(error);
    }
    this.setSignedOut(null);
  }

  signIn = async (session: Session): Promise<void> => {
    const { tokenStorage, keyValueStorage } = this.services;
    // In this order, an interruption cannot pair one account's token with another's data.
    await tokenStorage.deleteToken();
    await keyValueStorage.setItem(USER_KEY, JSON.stringify(session.user));
    await tokenStorage.setToken(session.token);
    this.setSignedIn(session);
  };

  /** Stores a newer copy of the signed-in user. */
  setUser = (user: User): void => {
    const state = this.state.getState();
    const userJson = JSON.stringify(user);
    if (
      state.status !== 'signedIn' ||
      state.user.id !== user.id ||
      JSON.stringify(state.user) === userJson
    )
      return;
    this.state.setState({ ...state, user });
    this.services.keyValueStorage.setItem(USER_KEY, userJson).catch(this.reportError);
  };

  /** Revokes the session and clears the account's local data, queued edits included. */
  signOut = async (): Promise<void> => {
    const { connection } = this.state.getState();
    if (!connection) return;
    // Signing out must work offline. The token is deleted whether or not the server is told.
    revokeSession(connection.api).catch(() => undefined);
    await this.endSession(null);
  };

  /** Keeps the account's local data only for `session_expired`. */
  endSession = async (reason: SignOutReason | null): Promise<void> => {
    const { connection } = this.state.getState();
    if (!connection) return;
    const { tokenStorage, keyValueStorage, files } = this.services;
    this.setSignedOut(reason);

    const steps = [tokenStorage.deleteToken(), keyValueStorage.removeItem(USER_KEY)];
    if (reason !== 'session_expired') {
      steps.push(
        files.clearCache(),
        files.deleteStoredFile(getImportFileKey(connection.userId)),
        deleteQueuedPhotoFiles(connection.storage, files).finally(() =>
          connection.storage.destroy(),
        ),
      );
    }
    await Promise.all(steps.map((step) => step.catch(this.reportError)));
  };

  private setSignedIn({ token, user }: Session): void {
    const api = createApiClient(this.services, {
      token,
      onUnauthorized: ({ code }) => {
        // A late answer to an earlier session's request must not end the current session.
        if (this.state.getState().connection?.token !== token) return;
        void this.endSession(code === 'account_deleted' ? code : 'session_expired');
      },
    });
    const storage = new AccountStorage(this.services.keyValueStorage, user.id);
    this.state.setState({
      status: 'signedIn',
      user,
      connection: { userId: user.id, token, api, storage },
      signOutReason: null,
    });
  }

  private setSignedOut(signOutReason: SignOutReason | null): void {
    this.state.setState({ status: 'signedOut', user: null, connection: null, signOutReason });
  }

  private reportError = (error: unknown): void => this.services.crashReporter.reportError(error);
}
