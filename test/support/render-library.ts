import { randomUUID } from 'node:crypto';

import type { User } from '@/api/account';
import { createItem, type ItemDraft } from '@/domain/items';
import { createEmptyLibrary } from '@/domain/library';
import { createPerson } from '@/domain/people';

import { createEnvironment, renderApp } from './render-app';

export const SAM_ID = randomUUID();

/** Renders the app with these items, movies by default, and one person, Sam. */
export function renderLibrary(
  drafts: (Partial<ItemDraft> & { title: string })[],
  userFields: Partial<User> = {},
) {
  const environment = createEnvironment(userFields);
  const library = createEmptyLibrary(environment.account.user.id);
  environment.account.applyEdits([
    createPerson(SAM_ID, 'Sam'),
    ...drafts.flatMap((draft) =>
      createItem(library, { id: randomUUID(), category: 'movie', ...draft }),
    ),
  ]);
  return renderApp(environment);
}
