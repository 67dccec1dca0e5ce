import type { Page } from '@playwright/test';

import { expect, openTab, test as base } from './support/fixtures';
import type { TestUser } from './support/test-user';

const test = base.extend<{ subscriber: TestUser }>({
  subscriber: async ({ createUser }, provide) => provide(await createUser({ isPremium: true })),
});

async function pullRecords(user: TestUser) {
  return (await user.api.get('/sync/pull')).data;
}

function pressInSheet(page: Page, name: string) {
  return page.getByRole('dialog').getByRole('button', { name }).click();
}

test('acceptance check 5: Places shows the paywall, and opens after a sandbox purchase', async ({
  user,
  openApp,
}) => {
  const page = await openApp(user);
  await page.getByRole('tab', { name: 'Places, Premium' }).click();
  await expect(page.getByRole('heading', { name: 'Sayso Premium' })).toBeVisible();
  await page.getByRole('button', { name: 'Get Premium' }).click();
  await expect(
    page.getByRole('tab', { name: 'Places', exact: true, selected: true }),
  ).toBeVisible();
});

test('acceptance check 11: a goal of 2 books shows 100% after 2 check-offs', async ({
  subscriber,
  openApp,
}) => {
  for (const title of ['Piranesi', 'Beloved'])
    await subscriber.saveItem({ category: 'book', title });
  const page = await openApp(subscriber);
  await openTab(page, 'Lists');
  await page.getByRole('button', { name: 'New goal' }).click();
  await page.getByLabel('How many').fill('2');
  await page.getByRole('radio', { name: 'Books' }).click();
  await pressInSheet(page, 'Set goal');
  await expect(page.getByText('0%', { exact: true })).toBeVisible();

  await openTab(page, 'Library');
  for (const title of ['Piranesi', 'Beloved'])
    await page.getByRole('checkbox', { name: `Mark read: ${title}` }).click();
  await openTab(page, 'Lists');
  await expect(page.getByText('100%')).toBeVisible();
});

test('an item joins a new ranked list from Item Detail', async ({ subscriber, openApp }) => {
  const itemId = await subscriber.saveItem({ title: 'Heat' });
  const page = await openApp(subscriber);
  await page.getByRole('button', { name: /^Heat/ }).click();
  await page.getByRole('button', { name: 'More actions' }).click();
  await pressInSheet(page, 'Add to a ranked list');
  await pressInSheet(page, 'New ranked list');
  await page.getByLabel('List name').fill('Best of all');
  await pressInSheet(page, 'Create list');
  await expect
    .poll(() => pullRecords(subscriber))
    .toMatchObject({ rankedLists: [{ name: 'Best of all', itemIds: [itemId] }] });
});

test.describe('reordering a ranked list', () => {
  async function saveList(subscriber: TestUser) {
    const itemIds = [
      await subscriber.saveItem({ title: 'Heat' }),
      await subscriber.saveItem({ title: 'Alien' }),
    ];
    await subscriber.saveRecord('rankedList', { name: 'Best', itemIds });
    return { rankedLists: [{ itemIds: [...itemIds].reverse() }] };
  }

  async function openList(page: Page) {
    await openTab(page, 'Lists');
    await page.getByRole('button', { name: 'Best, 2 items' }).click();
  }

  test('by dragging', async ({ subscriber, openApp }) => {
    const expected = await saveList(subscriber);
    const page = await openApp(subscriber);
    await openList(page);
    const firstHandle = page.getByTestId('drag-handle').first();
    const secondHandle = page.getByTestId('drag-handle').last();
    await secondHandle.hover();
    const { x, y, height } = (await secondHandle.boundingBox())!;
    // The list ignores a press until it has measured its rows. A dragged row is scaled up.
    await expect(async () => {
      await page.mouse.up();
      await firstHandle.hover();
      await page.mouse.down();
      await expect
        .poll(async () => (await firstHandle.boundingBox())!.x, { timeout: 2_000 })
        .toBeGreaterThan(x);
    }).toPass({ timeout: 15_000 });
    await expect(async () => {
      await page.mouse.move(x + 20, y, { steps: 5 });
      await page.mouse.move(x + 20, y + height, { steps: 5 });
      expect((await secondHandle.boundingBox())!.y).toBeLessThan(y);
    }).toPass({ timeout: 15_000 });
    await page.mouse.up();
    await expect.poll(() => pullRecords(subscriber)).toMatchObject(expected);
  });

  test('from a row’s menu', async ({ subscriber, openApp }) => {
    const expected = await saveList(subscriber);
    const page = await openApp(subscriber);
    await openList(page);
    await page.getByRole('button', { name: 'Alien, 2 of 2' }).click();
    await pressInSheet(page, 'Move up');
    await expect.poll(() => pullRecords(subscriber)).toMatchObject(expected);
  });
});

test('a folder created offline syncs on reconnect', async ({ subscriber, openApp }) => {
  const page = await openApp(subscriber);
  await openTab(page, 'Lists');
  await expect(page.getByRole('button', { name: 'Movies, 0 items' })).toBeVisible();
  await page.context().setOffline(true);
  await page.getByRole('button', { name: 'Edit folders' }).click();
  await page.getByRole('button', { name: /^New folder/ }).click();
  await page.getByLabel('Folder name').fill('Lisbon trip');
  await pressInSheet(page, 'Create folder');
  await expect(page.getByRole('button', { name: 'Lisbon trip, 1 of 1' })).toBeVisible();
  await page.context().setOffline(false);
  await expect
    .poll(async () => (await pullRecords(subscriber)).folders)
    .toContainEqual(expect.objectContaining({ name: 'Lisbon trip' }));
});

test('deleting a folder moves its items to their default folder', async ({
  subscriber,
  openApp,
}) => {
  const folderId = await subscriber.saveRecord('folder', { name: 'Date night', sortIndex: 6 });
  await subscriber.saveItem({ title: 'Heat', folderId });
  const page = await openApp(subscriber);
  await openTab(page, 'Lists');
  await page.getByRole('button', { name: 'Date night, 1 item' }).click();
  await page.getByRole('button', { name: 'More actions' }).click();
  await pressInSheet(page, 'Delete folder');
  await pressInSheet(page, 'Delete folder');
  await expect(page.getByRole('button', { name: 'Movies, 1 item' })).toBeVisible();
});

test('Stats credits a finished item to its month and its recommender', async ({
  subscriber,
  openApp,
}) => {
  const recommenderId = await subscriber.savePerson('Sam');
  await subscriber.saveItem({
    title: 'Heat',
    recommenderId,
    status: 'done',
    doneAt: new Date().toISOString(),
  });
  const page = await openApp(subscriber);
  await openTab(page, 'Lists');
  await page.getByRole('button', { name: 'Stats' }).click();
  await expect(page.getByRole('img', { name: /: 1 item, Movies 1$/ })).toBeVisible();
  await expect(page.getByRole('button', { name: 'Sam, 1 finished' })).toBeVisible();
});
