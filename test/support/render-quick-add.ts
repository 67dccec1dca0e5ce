import { fireEvent, screen } from '@testing-library/react-native';

import { addCatalogRoutes } from '@dev/in-memory-server/catalog-routes';

import { createCatalogEntry, DUNE_1984, DUNE_2021 } from './catalog-entries';
import { pressButton } from './render-app';
import { renderLibrary } from './render-library';

export const SAVE_DUNE = 'Save Dune, Movie · 2021 · Denis Villeneuve';

const CATALOG = [
  DUNE_2021,
  DUNE_1984,
  createCatalogEntry({ title: 'Escape from New York', year: 1981 }),
  createCatalogEntry({ title: 'Letters from Sam', year: 1999 }),
  createCatalogEntry({ category: 'place', title: 'Tartine', address: '600 Guerrero St' }),
];

/** Like `renderLibrary`, with a small catalog and one other item so that the Add button shows. */
export async function renderWithCatalog(...[drafts, userFields]: Parameters<typeof renderLibrary>) {
  const environment = await renderLibrary([{ title: 'Heat' }, ...drafts], userFields);
  addCatalogRoutes(environment.server, CATALOG);
  await screen.findByRole('button', { name: /^Heat/ });
  const getSavedItems = () =>
    environment.account.getRecords('item').filter(({ title }) => title !== 'Heat');
  return { ...environment, getSavedItems };
}

export async function renderQuickAdd(
  ...[drafts, userFields]: Partial<Parameters<typeof renderLibrary>>
) {
  const environment = await renderWithCatalog(drafts ?? [], userFields);
  await pressButton('Add a recommendation');
  return environment;
}

export async function fillField(label: string, text: string) {
  await fireEvent.changeText(await screen.findByLabelText(label), text);
}

export const enterLine = (text: string) => fillField('What was recommended?', text);

/** Closes the open sheet without a button, as a swipe or the back gesture does. */
export async function dismissSheet() {
  const [dialog] = screen.container.queryAll(({ props }) => props.role === 'dialog');
  if (!dialog) throw new Error('No sheet is open');
  await fireEvent(dialog, 'accessibilityEscape');
}
