import { changeMatch, hasOwnTitle, removeMatch, toNewItem } from '@/domain/capture/catalog-match';
import { getDefaultFolderId } from '@/domain/derived-ids';
import type { ItemDraft } from '@/domain/items';
import { getSeasons } from '@/domain/library';
import { setSeasonDone } from '@/domain/seasons';
import type { CatalogEntry } from '@dev/in-memory-server/catalog-routes';
import { createCatalogEntry, DUNE_1984, DUNE_2021 } from '@test/support/catalog-entries';
import { setUpDevice } from '@test/support/in-memory-devices';

const LONG_SHOW = createCatalogEntry({
  category: 'tv',
  title: 'The Office',
  year: 2005,
  seasonCount: 9,
});
const SHORT_SHOW = createCatalogEntry({
  category: 'tv',
  title: 'The Office',
  year: 2001,
  seasonCount: 2,
});

async function setUpItem(previous: CatalogEntry | null, fields: Partial<ItemDraft> = {}) {
  const { device } = await setUpDevice();
  const itemId = device.saveItem({ ...(previous && toNewItem(previous)), ...fields });
  const getItem = () => device.getItem(itemId);
  return {
    device,
    getItem,
    getSeasonStates: () => getSeasons(device.library, itemId).map((season) => season.done),
    chooseEntry: (entry: CatalogEntry) =>
      device.store.applyEdits(
        changeMatch(device.library, getItem(), { previous, entry, title: entry.title }),
      ),
  };
}

describe('changeMatch', () => {
  test('leaves no detail of the previous match', async () => {
    const { getItem, chooseEntry } = await setUpItem(DUNE_2021);
    chooseEntry(DUNE_1984);
    expect(getItem()).toMatchObject({
      externalId: DUNE_1984.id,
      year: 1984,
      creator: 'David Lynch',
      description: 'The older film.',
      artworkUrl: null,
      rating: null,
      ratingSource: null,
      trailerUrl: null,
    });
  });

  test('keeps the fields that the user edited after the previous match', async () => {
    const typedFields = {
      creator: 'That Canadian',
      note: 'With Mum',
      reason: 'Big',
      link: 'https://example.com',
    };
    const { getItem, chooseEntry } = await setUpItem(DUNE_2021, typedFields);
    chooseEntry(DUNE_1984);
    expect(getItem()).toMatchObject({ ...typedFields, year: 1984 });
  });

  test('fills only the empty fields of an unmatched item', async () => {
    const { getItem, chooseEntry } = await setUpItem(null, { year: 2020, needsEnrichment: true });
    chooseEntry(DUNE_2021);
    expect(getItem()).toMatchObject({ year: 2020, rating: 8, needsEnrichment: false });
  });

  test('moves the item to the default folder of a new category', async () => {
    const { device, getItem, chooseEntry } = await setUpItem(DUNE_2021);
    chooseEntry(SHORT_SHOW);
    expect(getItem()).toMatchObject({
      category: 'tv',
      folderId: getDefaultFolderId(device.library.ownerId, 'tv'),
    });
  });

  test('removes the seasons that the new match does not have', async () => {
    const { getSeasonStates, chooseEntry } = await setUpItem(LONG_SHOW);
    chooseEntry(SHORT_SHOW);
    expect(getSeasonStates()).toEqual([false, false]);
  });

  test('keeps a season that the user has watched', async () => {
    const { device, getItem, getSeasonStates, chooseEntry } = await setUpItem(LONG_SHOW);
    device.store.applyEdits(setSeasonDone(device.library, getItem(), 3, true));
    chooseEntry(SHORT_SHOW);
    expect(getSeasonStates()[2]).toBe(true);
  });

  test('keeps a finished show finished', async () => {
    const { getItem, getSeasonStates, chooseEntry } = await setUpItem(SHORT_SHOW, {
      status: 'done',
    });
    chooseEntry(LONG_SHOW);
    expect(getItem().status).toBe('done');
    expect(getSeasonStates()).toEqual(Array(9).fill(true));
  });
});

test('removeMatch clears the catalog details and does not request enrichment', async () => {
  const { device, getItem } = await setUpItem(DUNE_2021, { year: 2020 });
  device.store.applyEdits(removeMatch(device.library, getItem(), DUNE_2021));
  expect(getItem()).toMatchObject({
    title: 'Dune',
    year: 2020,
    creator: null,
    description: null,
    externalId: null,
    externalSource: 'manual',
    needsEnrichment: false,
  });
});

test.each([
  ['that sand movie', null, true],
  ['dune', null, false],
  ['The Office', SHORT_SHOW, false],
])('hasOwnTitle of %j', async (title, previous, expected) => {
  const { getItem } = await setUpItem(previous, { title });
  expect(hasOwnTitle(getItem(), previous, DUNE_2021)).toBe(expected);
});
