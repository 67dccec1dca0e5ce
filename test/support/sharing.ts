import type { User } from '@/api/account';
import type { SendRequest } from '@/api/sends';
import { createItem, type ItemDraft } from '@/domain/items';
import { createEmptyLibrary } from '@/domain/library';
import { createPerson } from '@/domain/people';
import { createId } from '@/lib/create-id';
import { addConnection, getSharingState } from '@dev/in-memory-server/sharing-routes';

import { createEnvironment } from './render-app';

/** An environment whose account is named Alex, with functions that seed and inspect its server. */
export function createSharingEnvironment(userFields: Partial<User> = {}) {
  const environment = createEnvironment({ displayName: 'Alex', ...userFields });
  const { server, account } = environment;
  return {
    ...environment,
    sharingState: getSharingState(account),

    /** Returns the other user's id. */
    connectTo: (displayName: string) =>
      addConnection(account, server.createAccount({ displayName })).userId,

    savePerson(name: string, connectionUserId: string | null = null): string {
      const personId = createId();
      account.applyEdits([createPerson(personId, name, connectionUserId)]);
      return personId;
    },

    saveItem(draft: Partial<ItemDraft> & { title: string }): string {
      const id = createId();
      account.applyEdits(
        createItem(createEmptyLibrary(account.user.id), { id, category: 'movie', ...draft }),
      );
      return id;
    },

    getSends: () =>
      server.requests
        .filter(({ path }) => path === '/sends')
        .map(({ body }) => body as SendRequest),
  };
}

export type SharingEnvironment = ReturnType<typeof createSharingEnvironment>;
