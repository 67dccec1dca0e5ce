import type { Page } from '@playwright/test';

import { expect, test } from './support/fixtures';

const API_PATTERN = '**/api/v1/**';

const getCheckbox = (page: Page, title: string) =>
  page.getByRole('checkbox', { name: `Mark watched: ${title}` });

/** Resolves once `text` is in the app's storage, which follows an edit by one write. */
async function waitUntilStored(page: Page, text: string): Promise<void> {
  const readStorage = () =>
    page.evaluate(async () => {
      const storage = window.services.keyValueStorage;
      return (await storage.multiGet(await storage.getAllKeys())).join();
    });
  await expect.poll(readStorage).toContain(text);
}

test('acceptance check 9: an item added offline gains its details on reconnect', async ({
  user,
  openApp,
}) => {
  const page = await openApp(user);
  await expect(page.getByText('Nothing saved yet')).toBeVisible();
  await page.context().setOffline(true);

  await page.getByRole('button', { name: 'Add', exact: true }).click();
  await page.getByRole('tab', { name: 'Books' }).last().click();
  await page.getByLabel('What was recommended?').fill('Test Book');
  await page.getByRole('button', { name: /Save “Test Book” as typed/ }).click();
  await page.getByRole('button', { name: 'Done' }).click();
  await expect(page.getByText('1 change will sync later')).toBeVisible();
  await page.getByRole('button', { name: /^Test Book/ }).click();
  await waitUntilStored(page, '"needsEnrichment":true');
  expect(await user.getItems()).toEqual([]);

  await page.context().setOffline(false);
  await expect(page.getByText('A book that exists only in tests.')).toBeVisible();
  expect(await user.getItems()).toMatchObject([{ title: 'Test Book', needsEnrichment: false }]);
});

test('a change made without the server survives a relaunch and syncs by itself', async ({
  user,
  openApp,
}) => {
  await user.saveItem({ title: 'Past Lives' });
  const page = await openApp(user);
  await expect(getCheckbox(page, 'Past Lives')).toBeVisible();
  await page.route(API_PATTERN, (route) => route.abort());
  await getCheckbox(page, 'Past Lives').click();
  await waitUntilStored(page, '"status":"done"');

  await page.reload();
  await expect(getCheckbox(page, 'Past Lives')).toBeChecked();
  await expect(page.getByText('You’re offline · 1 change will sync later')).toBeVisible();

  await page.unroute(API_PATTERN);
  await expect.poll(() => user.getItems(), { timeout: 60_000 }).toMatchObject([{ status: 'done' }]);
  await expect(page.getByText('You’re offline')).toBeHidden();
});

test('a hanging connection behaves like none', async ({ user, openApp }) => {
  await user.saveItem({ title: 'Past Lives' });
  const page = await openApp(user);
  await waitUntilStored(page, 'Past Lives');
  await page.route(API_PATTERN, () => undefined);

  await page.reload();
  await getCheckbox(page, 'Past Lives').click();
  await expect(getCheckbox(page, 'Past Lives')).toBeChecked();
  await expect(page.getByText('You’re offline')).toBeVisible({ timeout: 60_000 });
});

test('an edit on one phone appears on the other', async ({ user, openApp }) => {
  await user.saveItem({ title: 'Past Lives' });
  const firstPhone = await openApp(user);
  const secondPhone = await openApp(user);
  await expect(getCheckbox(secondPhone, 'Past Lives')).not.toBeChecked();

  await getCheckbox(firstPhone, 'Past Lives').click();
  await expect(getCheckbox(secondPhone, 'Past Lives')).toBeChecked();
});

test('an offline check-off and another phone’s rename both survive', async ({ user, openApp }) => {
  const itemId = await user.saveItem({ title: 'Past Lifes' });
  const page = await openApp(user);
  await expect(getCheckbox(page, 'Past Lifes')).toBeVisible();
  await page.context().setOffline(true);
  await user.saveRecord('item', { title: 'Past Lives' }, itemId);
  await getCheckbox(page, 'Past Lifes').click();

  await page.context().setOffline(false);
  await expect(getCheckbox(page, 'Past Lives')).toBeChecked();
  expect(await user.getItems()).toMatchObject([{ title: 'Past Lives', status: 'done' }]);
});
