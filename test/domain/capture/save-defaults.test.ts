import { randomUUID } from 'node:crypto';

import { chooseFolderId, getStickyPersonId } from '@/domain/capture/save-defaults';
import { getDefaultFolderId } from '@/domain/derived-ids';
import { createFolder } from '@/domain/folders';
import { setUpDevice } from '@test/support/in-memory-devices';

describe('chooseFolderId', () => {
  async function setUpFolders() {
    const { device } = await setUpDevice();
    const customId = randomUUID();
    device.store.applyEdits([createFolder(device.library, customId, 'Book club')]);
    const { library } = device;
    return { library, customId, booksId: getDefaultFolderId(library.ownerId, 'book') };
  }

  test('skips a deleted folder', async () => {
    const { library, customId } = await setUpFolders();
    expect(chooseFolderId(library, 'book', [randomUUID(), customId], true)).toBe(customId);
  });

  test('never chooses the default folder of another category', async () => {
    const { library, booksId } = await setUpFolders();
    const moviesId = getDefaultFolderId(library.ownerId, 'movie');
    expect(chooseFolderId(library, 'book', [moviesId], true)).toBe(booksId);
  });

  test('skips a custom folder after the subscription has lapsed', async () => {
    const { library, customId, booksId } = await setUpFolders();
    expect(chooseFolderId(library, 'book', [customId], false)).toBe(booksId);
  });
});

test.each([
  ['2026-03-01T12:04:00Z', 'sam'],
  ['2026-03-01T12:06:00Z', null],
])('getStickyPersonId at %s after a save at noon is %s', (now, expected) => {
  const lastRecommender = { personId: 'sam', savedAt: '2026-03-01T12:00:00Z' };
  expect(getStickyPersonId(lastRecommender, new Date(now))).toBe(expected);
});
