import path from 'node:path';

import type { Page } from '@playwright/test';

import { expect, test } from './support/fixtures';

async function openItem(page: Page, title: string) {
  await page.getByRole('button', { name: new RegExp(`^${title}, `) }).click();
  await expect(page.getByRole('heading', { name: title })).toBeVisible();
}

async function chooseMenuAction(page: Page, name: string) {
  await page.getByRole('button', { name: 'More actions' }).click();
  await page.getByRole('dialog').getByRole('button', { name }).click();
}

test('acceptance check 4: a show is done exactly when all its seasons are', async ({
  user,
  openApp,
}) => {
  await user.saveCatalogItem('tv', 'Three Season Show');
  const page = await openApp(user);
  await openItem(page, 'Three Season Show');
  for (const number of [1, 2, 3])
    await page.getByRole('checkbox', { name: `Season ${number}` }).click();
  await expect(page.getByRole('checkbox', { name: 'Watched', exact: true })).toBeChecked();
  await expect.poll(() => user.getItems()).toMatchObject([{ status: 'done' }]);

  await page.getByRole('checkbox', { name: 'Season 2' }).click();
  await expect(page.getByRole('checkbox', { name: 'Mark watched', exact: true })).not.toBeChecked();
  await expect.poll(() => user.getItems()).toMatchObject([{ status: 'todo', doneAt: null }]);
});

test('an edited note shows on Item Detail and syncs', async ({ user, openApp }) => {
  await user.saveItem({ title: 'Heat' });
  const page = await openApp(user);
  await openItem(page, 'Heat');
  await chooseMenuAction(page, 'Edit');
  await page.getByRole('textbox', { name: 'Your note' }).fill('See it with Theo');
  await page.getByRole('button', { name: 'Save' }).click();
  await expect(page.getByRole('button', { name: 'Your note: See it with Theo' })).toBeVisible();
  await expect.poll(() => user.getItems()).toMatchObject([{ note: 'See it with Theo' }]);
});

test('the finished date can be changed', async ({ user, openApp }) => {
  await user.saveItem({ title: 'Heat', status: 'done', doneAt: '2026-03-20T10:00:00Z' });
  const page = await openApp(user);
  await openItem(page, 'Heat');
  await page.getByRole('button', { name: /^Finished/ }).click();
  await page.getByRole('dialog').getByText('17', { exact: true }).click();
  await expect.poll(async () => (await user.getItems())[0]?.doneAt).toMatch(/^2026-03-17/);
});

test('an item is deleted after confirmation', async ({ user, openApp }) => {
  await user.saveItem({ title: 'Heat' });
  const page = await openApp(user);
  await openItem(page, 'Heat');
  await chooseMenuAction(page, 'Delete');
  await page
    .getByRole('dialog')
    .filter({ hasText: 'Delete “Heat”?' })
    .getByRole('button', { name: 'Delete' })
    .click();
  await expect(page.getByText('Nothing saved yet')).toBeVisible();
  await expect.poll(() => user.getItems()).toEqual([]);
});

test('a photo set as the cover is uploaded', async ({ user, openApp }) => {
  await user.saveItem({ title: 'Heat' });
  const page = await openApp(user);
  await openItem(page, 'Heat');
  const fileChooser = page.waitForEvent('filechooser');
  await chooseMenuAction(page, 'Use a photo as the cover');
  await (await fileChooser).setFiles(path.join(__dirname, 'support/poster.png'));
  await expect(async () => {
    const [item] = await user.getItems();
    const response = await user.api.get(`/artwork/${item?.photoId}`);
    expect(response.headers['content-type']).toMatch(/^image\//);
  }).toPass({ timeout: 15_000 });
});
