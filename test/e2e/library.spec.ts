import type { Page } from '@playwright/test';

import { expect, openTab, test } from './support/fixtures';

function getCard(page: Page, title: string) {
  return page.getByRole('button', { name: new RegExp(`^${title}, `) });
}

/** The list recycles its rows, so their order in the document is not their order on screen. */
function getListedTitles(page: Page): Promise<string[]> {
  return page
    .getByRole('button', { name: /, Movie/ })
    .evaluateAll((cards) =>
      cards
        .sort((first, second) => first.getBoundingClientRect().y - second.getBoundingClientRect().y)
        .map((card) => String(card.ariaLabel?.split(',')[0])),
    );
}

test('acceptance check 1: a new account shows the empty state and the default folders', async ({
  user,
  openApp,
}) => {
  const page = await openApp(user);
  await expect(page.getByText('Nothing saved yet')).toBeVisible();
  for (const name of ['Movies', 'TV', 'Books', 'Music', 'Podcasts', 'Places']) {
    await expect(page.getByRole('button', { name: `${name}, 0 items` })).toBeInViewport();
  }
  expect((await user.api.get('/sync/pull')).data.folders).toHaveLength(6);
});

test('acceptance check 12: sorting by rating gives 8, 5, none', async ({ user, openApp }) => {
  for (const title of ['Rated Five', 'Rated Eight', 'Unrated Movie'])
    await user.saveCatalogItem('movie', title);
  const page = await openApp(user);
  await page.getByRole('button', { name: 'Sort: Newest first' }).click();
  await page.getByRole('radio', { name: 'Highest rated' }).click();
  await expect
    .poll(() => getListedTitles(page))
    .toEqual(['Rated Eight', 'Rated Five', 'Unrated Movie']);
});

test('sorting by most recommended puts an item with two recommenders first', async ({
  user,
  openApp,
}) => {
  const [samId, priyaId] = [await user.savePerson('Sam'), await user.savePerson('Priya')];
  const itemId = await user.saveItem({ title: 'Heat', recommenderId: samId });
  await user.saveRecord('recommenderNote', { itemId, personId: priyaId });
  await user.saveItem({ title: 'Alien', recommenderId: samId });
  const page = await openApp(user);
  await page.getByRole('button', { name: 'Sort: Newest first' }).click();
  await page.getByRole('radio', { name: 'Most recommended' }).click();
  await expect.poll(() => getListedTitles(page)).toEqual(['Heat', 'Alien']);
});

test('the status filter hides finished items', async ({ user, openApp }) => {
  await user.saveItem({ title: 'Heat', status: 'done', doneAt: new Date().toISOString() });
  await user.saveItem({ title: 'Alien' });
  const page = await openApp(user);
  await page.getByRole('button', { name: 'Filter' }).click();
  await page.getByRole('tab', { name: 'To do' }).click();
  await page.getByRole('button', { name: 'Show results' }).click();
  await expect.poll(() => getListedTitles(page)).toEqual(['Alien']);
});

test('a verdict becomes part of the recommender’s record', async ({ user, openApp }) => {
  await user.saveItem({ title: 'Heat', recommenderId: await user.savePerson('Sam') });
  const page = await openApp(user);
  await page.getByRole('checkbox', { name: 'Mark watched: Heat' }).click();
  await page.getByRole('radio', { name: 'Loved it' }).click();
  await page.getByRole('button', { name: 'Done' }).click();
  await openTab(page, 'People');
  await expect(page.getByText('You loved 1 of 1')).toBeVisible();
});

test('shuffle picks a to-do item within the current tab and says why', async ({
  user,
  openApp,
}) => {
  await user.saveItem({ title: 'Heat' });
  await user.saveItem({ title: 'Beloved', category: 'book', status: 'done', doneAt: null });
  await user.saveItem({
    title: 'Piranesi',
    category: 'book',
    recommenderId: await user.savePerson('Sam'),
  });
  const page = await openApp(user);
  await page.getByRole('tab', { name: 'Books' }).click();
  await expect(getCard(page, 'Heat')).toBeHidden();
  await page.getByRole('button', { name: 'Pick something for me' }).click();
  await expect(page.getByRole('heading', { name: 'Piranesi' })).toBeVisible();
  await expect(page.getByText('Sam recommended it today')).toBeVisible();
});

test('a covered library keeps only a screenful of cards rendered', async ({ user, openApp }) => {
  const itemCount = 60;
  await Promise.all(
    Array.from({ length: itemCount }, (_, index) => user.saveItem({ title: `Film ${index}` })),
  );
  const page = await openApp(user);
  await page.getByText(`${itemCount} to do`).waitFor();
  await getCard(page, 'Film \\d+').first().click();
  await page.getByRole('button', { name: 'Add a note' }).click();
  expect(await page.locator('[aria-label^="Mark watched: "]').count()).toBeLessThan(itemCount / 2);
});

test.describe('multi-select', () => {
  test.beforeEach(async ({ user }) => {
    for (const title of ['Heat', 'Alien']) await user.saveItem({ title });
  });

  async function applyToAll(page: Page, action: string) {
    await page.getByRole('button', { name: 'Select items' }).click();
    await page.getByRole('button', { name: 'Select all' }).click();
    await page.getByRole('toolbar').getByRole('button', { name: action }).click();
  }

  test('checks off every selected item', async ({ user, openApp }) => {
    await applyToAll(await openApp(user), 'Check off');
    await expect
      .poll(() => user.getItems())
      .toMatchObject([{ status: 'done' }, { status: 'done' }]);
  });

  test('sets the recommender of every selected item', async ({ user, openApp }) => {
    const recommenderId = await user.savePerson('Sam');
    const page = await openApp(user);
    await applyToAll(page, 'From');
    await page.getByRole('radio', { name: 'Sam' }).click();
    await page.getByRole('button', { name: 'Save' }).click();
    await expect.poll(() => user.getItems()).toMatchObject([{ recommenderId }, { recommenderId }]);
  });

  test('moves every selected item', async ({ user, createUser, openApp }) => {
    await createUser({ email: user.email, isPremium: true });
    const folderId = await user.saveRecord('folder', { name: 'Date night', sortIndex: 6 });
    const page = await openApp(user);
    await applyToAll(page, 'Move');
    await page.getByRole('radio', { name: 'Date night' }).click();
    await expect.poll(() => user.getItems()).toMatchObject([{ folderId }, { folderId }]);
  });

  test('Undo restores items whose deletion has already synced', async ({ user, openApp }) => {
    const page = await openApp(user);
    await applyToAll(page, 'Delete');
    await expect.poll(() => user.getItems()).toEqual([]);
    await page.getByRole('button', { name: 'Undo' }).click();
    await expect.poll(() => user.getItems()).toHaveLength(2);
  });
});
