import { readFile } from 'node:fs/promises';

import type { Page } from '@playwright/test';

import { COLLECTION_BY_ENTITY, type Folder } from '@/domain/records';

import { expect, openTab, test } from './support/fixtures';
import { chooseFile, openImport } from './support/imports';
import type { TestUser } from './support/test-user';

async function startImport(page: Page): Promise<void> {
  await page.getByRole('button', { name: /^Import \d+ rows?$/ }).click();
  await expect(page.getByRole('button', { name: 'Go to Library' })).toBeVisible();
}

async function exportLibrary(page: Page, format: RegExp): Promise<string> {
  await openTab(page, 'Settings');
  await page.getByRole('button', { name: /^Export, / }).click();
  const download = page.waitForEvent('download');
  await page.getByRole('button', { name: format }).click();
  return readFile(await (await download).path(), 'utf8');
}

/** Returns the server's records without the values that belong to one account. */
async function getComparableLibrary(user: TestUser) {
  const { data } = await user.api.get('/sync/pull');
  const defaultFolders = (data.folders as Folder[]).filter((folder) => folder.isDefault);
  const categories = new Map(defaultFolders.map(({ id, category }) => [id, category]));
  const replaceValue = (key: string, value: string) =>
    key === 'updatedAt' ? undefined : (categories.get(value) ?? value);
  return Object.values(COLLECTION_BY_ENTITY).map((name) =>
    (data[name] as object[]).map((record) => JSON.stringify(record, replaceValue)).sort(),
  );
}

async function saveEveryKindOfRecord(user: TestUser): Promise<void> {
  const recommenderId = await user.savePerson('Sam');
  const folderId = await user.saveRecord('folder', { name: 'Date night', sortIndex: 7 });
  const itemId = await user.saveCatalogItem('movie', 'Poster Movie', {
    recommenderId,
    folderId,
    reason: 'See it big',
    note: 'With Zoë',
    status: 'done',
    doneAt: '2024-05-01T08:00:00.000Z',
    verdict: 'loved',
    link: 'https://example.com/poster',
  });
  await user.saveRecord('recommenderNote', { itemId, personId: await user.savePerson('Priya') });
  const showId = await user.saveCatalogItem('tv', 'Three Season Show');
  await user.saveCatalogItem('place', 'Test Bistro');
  await user.saveRecord('goal', { target: 3, deadline: '2099-01-01' });
  await user.saveRecord('rankedList', { name: 'Best', itemIds: [showId, itemId] });
}

test('acceptance check 10: ten rows with two duplicates and one without a title', async ({
  user,
  openApp,
}) => {
  const titles = ['Heat', 'Alien', 'Roma', 'Heat', 'Okja', '', 'Klaus', 'Alien', 'Duel', 'Piku'];
  const page = await openApp(user);
  await openImport(page);

  await chooseFile(
    page,
    'list.csv',
    ['Title,Category', ...titles.map((title) => `${title},movie`)].join('\n'),
  );
  await startImport(page);

  for (const name of ['Added: 7', 'Skipped: 2', 'Failed: 1']) {
    await expect(page.getByRole('group', { name })).toBeVisible();
  }
  await expect(page.getByText('Row 7')).toBeVisible();
  await page.getByRole('button', { name: 'Go to Library' }).click();
  await expect(page.getByRole('button', { name: /^Piku/ })).toBeVisible();
});

test('the chosen column and category are imported', async ({ user, openApp }) => {
  const page = await openApp(user);
  await openImport(page);
  await chooseFile(page, 'list.csv', 'Pick,Notes\nMy First Book,Borrowed');

  await page.getByRole('button', { name: 'Title, Not imported' }).click();
  await page.getByRole('radio', { name: 'Pick' }).click();
  await page.getByRole('button', { name: 'Category, Movies' }).click();
  await page.getByRole('radio', { name: 'Books' }).click();
  await expect(page.getByRole('button', { name: 'Category, Books' })).toBeVisible();
  await startImport(page);

  expect(await user.getItems()).toMatchObject([
    { title: 'My First Book', category: 'book', note: 'Borrowed' },
  ]);
});

test('an unmatched note gets its details from the review list', async ({ user, openApp }) => {
  const page = await openApp(user);
  await openImport(page);
  await page.getByRole('button', { name: 'Paste notes' }).click();
  await page.getByLabel('Your notes').fill('- Rated Eight\n- Poster Movi - from Sam');
  await page.getByRole('button', { name: 'Preview' }).click();
  await startImport(page);

  await page.getByRole('button', { name: /^Review 1 title/ }).click();
  await page.getByRole('button', { name: 'Find details for Poster Movi' }).click();
  await page.getByRole('button', { name: /Poster Movie/ }).click();
  await page.getByRole('radio', { name: /From the catalog/ }).click();

  await expect(page.getByText('All reviewed')).toBeVisible();
});

test('undo removes the imported items and keeps the others', async ({ user, openApp }) => {
  await user.saveItem({ title: 'Saved Earlier' });
  const page = await openApp(user);
  await openImport(page);
  await chooseFile(page, 'list.csv', 'Title\nSaved Earlier\nImported Later');
  await startImport(page);

  await page.getByRole('button', { name: 'Undo import' }).click();
  await page.getByRole('button', { name: 'Remove what it added' }).click();

  await expect(page.getByText('Import undone')).toBeVisible();
  expect(await user.getItems()).toMatchObject([{ title: 'Saved Earlier' }]);
});

test('a failed upload is retried after a restart', async ({ user, openApp }) => {
  const page = await openApp(user);
  await openImport(page);
  await page.route('**/api/v1/imports', (route) => route.abort());
  await chooseFile(page, 'list.csv', 'Title\nHeat');
  await expect(page.getByText('Waiting to upload')).toBeVisible();

  await page.unrouteAll();
  await page.goto(new URL(page.url()).origin);
  await page.getByRole('button', { name: 'Open', exact: true }).click();

  await expect(page.getByRole('button', { name: 'Import 1 row' })).toBeVisible();
});

test('an export imported into a new account gives an equal library', async ({
  createUser,
  openApp,
}) => {
  const [owner, newcomer] = await Promise.all([
    createUser({ isPremium: true }),
    createUser({ isPremium: true }),
  ]);
  await saveEveryKindOfRecord(owner);
  const ownerPage = await openApp(owner);
  const backup = await exportLibrary(ownerPage, /^Full backup/);
  const page = await openApp(newcomer);

  await openImport(page);
  await chooseFile(page, 'sayso.json', backup);
  await startImport(page);

  expect(await getComparableLibrary(newcomer)).toEqual(await getComparableLibrary(owner));
});

test('a CSV export is read back with its formulas as text', async ({
  user,
  createUser,
  openApp,
}) => {
  const fields = {
    title: '=1+1',
    note: '- First\n- Second',
    verdict: 'notForMe',
    status: 'done',
  } as const;
  await user.saveItem({ ...fields, category: 'book' });
  const csv = await exportLibrary(await openApp(user), /^Spreadsheet/);
  const newcomer = await createUser();
  const page = await openApp(newcomer);

  await openImport(page);
  await chooseFile(page, 'sayso.csv', csv);
  await startImport(page);

  expect(await newcomer.getItems()).toMatchObject([{ ...fields, category: 'book' }]);
});
