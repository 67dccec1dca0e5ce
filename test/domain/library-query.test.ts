import { randomUUID } from 'node:crypto';

import { getDefaultFolderId } from '@/domain/derived-ids';
import {
  EMPTY_FILTER,
  queryItems,
  type LibraryFilter,
  type SortOrder,
} from '@/domain/library-query';
import { setUpLibrary } from '@test/support/test-library';

async function setUpQuery() {
  const fixture = await setUpLibrary();
  const listTitles = (filter: Partial<LibraryFilter>, sortOrder: SortOrder = 'dateAdded') =>
    queryItems(fixture.device.library, { ...EMPTY_FILTER, ...filter }, sortOrder).map(
      ({ title }) => title,
    );
  return { ...fixture, listTitles };
}

describe('sorting', () => {
  it('lists the newest item first', async () => {
    const { device, listTitles } = await setUpQuery();
    device.saveItem({ title: 'New', createdAt: '2026-02-01T00:00:00Z' });
    device.saveItem({ title: 'Old', createdAt: '2026-01-01T00:00:00Z' });
    expect(listTitles({})).toEqual(['New', 'Old']);
  });

  it('ranks a rating of zero above no rating', async () => {
    const { device, listTitles } = await setUpQuery();
    for (const rating of [5, null, 0, 8]) device.saveItem({ title: String(rating), rating });
    expect(listTitles({}, 'rating')).toEqual(['8', '5', '0', 'null']);
  });

  it('lists equal ratings newest first', async () => {
    const { device, listTitles } = await setUpQuery();
    device.saveItem({ title: 'Old', rating: 7, createdAt: '2026-01-01T00:00:00Z' });
    device.saveItem({ title: 'New', rating: 7, createdAt: '2026-02-01T00:00:00Z' });
    expect(listTitles({}, 'rating')).toEqual(['New', 'Old']);
  });

  it('ranks by the number of recommenders', async () => {
    const { saveRecommended, listTitles } = await setUpQuery();
    saveRecommended({ title: 'One' }, 'Sam');
    saveRecommended({ title: 'Two' }, 'Sam', 'Priya');
    saveRecommended({ title: 'None' });
    expect(listTitles({}, 'mostRecommended')).toEqual(['Two', 'One', 'None']);
  });
});

describe('filtering', () => {
  it.each(['title', 'creator', 'reason', 'note'])(
    'finds text in the %s, ignoring case and accents',
    async (field) => {
      const { device, listTitles } = await setUpQuery();
      device.saveItem({ [field]: 'Amélie' });
      device.saveItem({ title: 'Other' });
      expect(listTitles({ text: 'AMELIE' })).toHaveLength(1);
    },
  );

  it('finds an item by its second recommender', async () => {
    const { saveRecommended, listTitles } = await setUpQuery();
    saveRecommended({ title: 'Dune' }, 'Sam', 'Zoë');
    saveRecommended({ title: 'Heat' }, 'Sam');
    expect(listTitles({ text: 'zoe' })).toEqual(['Dune']);
  });

  it('requires every word, in any field', async () => {
    const { saveRecommended, listTitles } = await setUpQuery();
    saveRecommended({ title: 'Dune' }, 'Sam');
    saveRecommended({ title: 'Heat' }, 'Sam');
    expect(listTitles({ text: 'sam dune' })).toEqual(['Dune']);
  });

  it('treats curly and straight apostrophes alike', async () => {
    const { device, listTitles } = await setUpQuery();
    device.saveItem({ title: "Schindler's List" });
    expect(listTitles({ text: 'schindler’s' })).toHaveLength(1);
  });

  it('combines category and status', async () => {
    const { device, listTitles } = await setUpQuery();
    device.saveItem({ title: 'Read', category: 'book', status: 'done' });
    device.saveItem({ title: 'Unread', category: 'book' });
    device.saveItem({ title: 'Watched', category: 'movie', status: 'done' });
    expect(listTitles({ category: 'book', status: 'done' })).toEqual(['Read']);
  });

  it('lists an item of a deleted folder in its default folder', async () => {
    const { device, listTitles } = await setUpQuery();
    device.saveItem({ title: 'Dune', category: 'book', folderId: randomUUID() });
    expect(listTitles({ folderId: getDefaultFolderId(device.library.ownerId, 'book') })).toEqual([
      'Dune',
    ]);
  });
});
