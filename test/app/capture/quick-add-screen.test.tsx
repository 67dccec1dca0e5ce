import { randomUUID } from 'node:crypto';

import { act, screen, userEvent, waitFor } from '@testing-library/react-native';

import { toNewItem } from '@/domain/capture/catalog-match';
import { createFolder } from '@/domain/folders';
import { createEmptyLibrary } from '@/domain/library';
import { addCatalogRoutes } from '@dev/in-memory-server/catalog-routes';
import { HttpError } from '@dev/in-memory-server/router';
import { createCatalogEntry, DUNE_2021 } from '@test/support/catalog-entries';
import { pressButton, pressTab, setOnline } from '@test/support/render-app';
import { SAM_ID } from '@test/support/render-library';
import {
  dismissSheet,
  enterLine,
  fillField,
  renderQuickAdd,
  renderWithCatalog,
  SAVE_DUNE,
} from '@test/support/render-quick-add';

const findButton = (name: string | RegExp) => screen.findByRole('button', { name });

describe('searching', () => {
  test('drops a response that a newer query has superseded', async () => {
    const { server } = await renderQuickAdd();
    const slowResponse = Promise.withResolvers();
    const removeRoute = server.addRoute('GET', '/catalog/search', () => slowResponse.promise);
    await enterLine('slow');
    await waitFor(() => expect(server.requests.at(-1)?.query.query).toBe('slow'));
    removeRoute();
    await enterLine('dune');
    await findButton(SAVE_DUNE);

    await act(async () =>
      slowResponse.resolve({ results: [createCatalogEntry({ title: 'Slow' })] }),
    );

    expect(screen.queryByText('Slow')).toBeNull();
    expect(await findButton(SAVE_DUNE)).toBeOnTheScreen();
  });

  test('shows the results after the sixth on request', async () => {
    const { server } = await renderQuickAdd();
    addCatalogRoutes(
      server,
      Array.from({ length: 7 }, (_, index) => createCatalogEntry({ title: `Saw ${index + 1}` })),
    );
    await enterLine('saw');
    await pressButton('Show more results');
    expect(await findButton(/^Save Saw 7/)).toBeOnTheScreen();
  });

  test('retries a failed search', async () => {
    const { server } = await renderQuickAdd();
    const restoreRoute = server.failRoute('GET', '/catalog/search', new HttpError(500, 'unknown'));
    await enterLine('dune');
    await screen.findByText('Couldn’t load details');
    restoreRoute();
    await pressButton('Try again');
    expect(await findButton(SAVE_DUNE)).toBeOnTheScreen();
  });
});

describe('saving', () => {
  test('saves a result without the network', async () => {
    const environment = await renderQuickAdd();
    await enterLine('dune');
    await findButton(SAVE_DUNE);
    await setOnline(environment, false);
    await pressButton(SAVE_DUNE);
    await pressButton('Done');
    expect(await findButton(/^Dune, Movie/)).toBeOnTheScreen();
  });

  test('Undo removes the item', async () => {
    const { getSavedItems } = await renderQuickAdd();
    await enterLine('dune');
    await pressButton(SAVE_DUNE);
    await waitFor(() => expect(getSavedItems()).toHaveLength(1));
    await pressButton('Undo');
    await waitFor(() => expect(getSavedItems()).toEqual([]));
  });

  test('saves into the last-used folder of the category', async () => {
    const { account, getSavedItems } = await renderWithCatalog([], { isPremium: true });
    const folderId = randomUUID();
    await act(async () =>
      account.applyEdits([
        createFolder(createEmptyLibrary(account.user.id), folderId, 'Date night'),
      ]),
    );
    await pressButton(/^Heat/);
    await pressButton(/^Folder/);
    await userEvent.press(await screen.findByRole('radio', { name: /^Date night/ }));
    await pressButton('Back');
    await pressButton('Add a recommendation');
    await enterLine('dune');
    await pressButton(SAVE_DUNE);
    expect(await screen.findByText('Saved to Date night')).toBeOnTheScreen();
    await waitFor(() => expect(getSavedItems()).toMatchObject([{ folderId }]));
  });

  test('a title saved as typed while offline requests enrichment', async () => {
    const environment = await renderQuickAdd();
    await setOnline(environment, false);
    await enterLine('Notes from Nowhere');
    await pressTab('Books');
    await pressButton('Save “Notes from Nowhere” as typed');
    await setOnline(environment, true);
    await waitFor(() =>
      expect(environment.getSavedItems()).toMatchObject([
        { category: 'book', title: 'Notes from Nowhere', needsEnrichment: true },
      ]),
    );
  });

  test('a title that is too long is refused beside the field', async () => {
    await renderQuickAdd();
    await enterLine('a'.repeat(201));
    expect(await screen.findByText('Use 200 characters or fewer.')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: /as typed/ })).toBeNull();
  });
});

describe('duplicates', () => {
  test('"Save anyway" adds a second item that will not be merged', async () => {
    const { getSavedItems } = await renderQuickAdd([{ title: 'Dune' }]);
    await enterLine('DUNE');
    await pressTab('Movies');
    await pressButton(/as typed/);
    await pressButton('Save anyway');
    await waitFor(() =>
      expect(getSavedItems()).toMatchObject([
        { title: 'Dune' },
        { title: 'DUNE', needsEnrichment: false },
      ]),
    );
  });

  test('a result can give its details to an item that was saved as typed', async () => {
    const { getSavedItems } = await renderQuickAdd([{ title: 'dune' }]);
    await enterLine('dune');
    await pressButton(SAVE_DUNE);
    await pressButton('Yes, add these details to it');
    await waitFor(() => expect(getSavedItems()).toMatchObject([{ title: 'Dune', year: 2021 }]));
  });

  test('dismissing the offer of a second recommender keeps a typed reason', async () => {
    const { account } = await renderQuickAdd([{ ...toNewItem(DUNE_2021), reason: 'First' }]);
    await enterLine('dune from Sam - second');
    await pressButton(/^Open Dune/);
    await dismissSheet();
    await waitFor(() =>
      expect(account.getRecords('recommenderNote')).toMatchObject([
        { personId: SAM_ID, reason: 'second' },
      ]),
    );
  });
});

describe('one-line capture', () => {
  test('marks the known person in the field', async () => {
    await renderQuickAdd();
    await enterLine('dune from Sam - big');
    expect(screen.getByText('from Sam')).toBeOnTheScreen();
  });

  test('offers no person for a catalog title that contains "from"', async () => {
    await renderQuickAdd();
    await enterLine('escape from new york');
    await findButton(/^Save Escape from New York/);
    expect(screen.queryByRole('button', { name: /^From/ })).toBeNull();
  });

  test('a catalog title takes precedence over a known person', async () => {
    const { getSavedItems } = await renderQuickAdd();
    await enterLine('letters from Sam');
    await pressButton(/^Save Letters from Sam/);
    await waitFor(() => expect(getSavedItems()).toMatchObject([{ recommenderId: null }]));
  });

  test('the save sheet offers a new name that was not confirmed', async () => {
    const { account } = await renderQuickAdd();
    await enterLine('dune from theo');
    await pressButton(SAVE_DUNE);
    await pressButton('Add Theo');
    await pressButton('Done');
    await waitFor(() =>
      expect(account.getRecords('person')).toMatchObject([{ name: 'Sam' }, { name: 'Theo' }]),
    );
  });

  test('the last recommender is still selected when Quick Add reopens', async () => {
    await renderQuickAdd();
    await enterLine('dune from Sam');
    await pressButton(SAVE_DUNE);
    await pressButton('Done');
    await pressButton('Add a recommendation');
    expect(await findButton('From Sam. Remove')).toBeOnTheScreen();
  });
});

describe('links', () => {
  test('a link without a title stays with the title that is typed next', async () => {
    const { getSavedItems } = await renderQuickAdd();
    await enterLine('https://boxd.it/fA7G');
    await screen.findByText('What’s it called?');
    await enterLine('dune');
    await pressButton(SAVE_DUNE);
    await waitFor(() => expect(getSavedItems()).toMatchObject([{ link: 'https://boxd.it/fA7G' }]));
  });

  test('a link is not carried to the next item', async () => {
    await renderQuickAdd();
    await enterLine('https://www.imdb.com/title/tt1160419/');
    await pressButton(SAVE_DUNE);
    await dismissSheet();
    expect(await screen.findByText('Catch it in one line')).toBeOnTheScreen();
  });

  test('clearing the title of a link removes the link', async () => {
    await renderQuickAdd();
    await enterLine('https://letterboxd.com/film/dune-2021/');
    await pressButton('Clear');
    expect(screen.queryByText('letterboxd.com')).toBeNull();
  });

  test('an incoming share opens Quick Add with the shared item first', async () => {
    const { services } = await renderWithCatalog([]);
    await act(async () =>
      services.sharing.receiveShare('“Dune” (movie, 1984) by David Lynch\nShared from Sayso'),
    );
    const [firstResult] = await screen.findAllByRole('button', { name: /^Save Dune/ });
    expect(firstResult).toHaveAccessibleName('Save Dune, Movie · 1984 · David Lynch');
  });
});

describe('places', () => {
  test('sends a rounded location with a place search only', async () => {
    const { server, services } = await renderQuickAdd([], { isPremium: true });
    services.location.coordinates = { lat: 37.76143, lng: -122.42409 };
    await pressTab('Places');
    await enterLine('tartine');
    await findButton(/^Save Tartine/);
    await pressTab('Movies');
    await screen.findByText('No matches');
    expect(server.requests.filter(({ query }) => query.lat)).toMatchObject([
      { path: '/places/search', query: { lat: '37.76', lng: '-122.42' } },
    ]);
  });

  test('saves a typed place with its address', async () => {
    const { getSavedItems } = await renderQuickAdd([], { isPremium: true });
    await pressTab('Places');
    await enterLine('Corner Bar');
    await fillField('Address', '5 High St');
    await pressButton(/as typed/);
    await waitFor(() =>
      expect(getSavedItems()).toMatchObject([{ category: 'place', address: '5 High St' }]),
    );
  });

  test('a map link on a free account offers Premium and no save', async () => {
    await renderQuickAdd();
    await enterLine('https://www.google.com/maps/place/Tartine/');
    expect(await findButton('See Premium')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: /^Save/ })).toBeNull();
  });
});
