import type { Page } from '@playwright/test';

import { expect, openTab, test } from './support/fixtures';
import { signIn } from './support/sign-in';

async function pressSetting(page: Page, name: string) {
  await openTab(page, 'Settings');
  await page.getByRole('button', { name }).click();
}

const pressInSheet = (page: Page, name: string) =>
  page.getByRole('dialog').getByRole('button', { name }).click();

test('the chosen theme outlasts a restart', async ({ user, openApp }) => {
  const page = await openApp(user);
  await pressSetting(page, 'Appearance');
  await page.getByRole('radio', { name: 'Dark' }).click();
  await expect(page.getByRole('dialog')).toBeHidden();

  await page.reload();

  await openTab(page, 'Settings');
  await expect(page.getByRole('button', { name: 'Appearance, Dark' })).toBeVisible();
});

test('signing out warns about an edit that has not synced', async ({ user, openApp }) => {
  await user.saveItem({ title: 'Unsynced movie' });
  const page = await openApp(user);
  const checkbox = page.getByRole('checkbox', { name: 'Unsynced movie' });
  await expect(checkbox).toBeVisible();
  await page.context().setOffline(true);
  await checkbox.click();

  await pressSetting(page, 'Sign out');

  await expect(page.getByText('1 change isn’t saved to your account')).toBeVisible();
});

test("the next user sees nothing of the previous user's", async ({ user, createUser, openApp }) => {
  const nextUser = await createUser();
  await user.saveItem({ title: 'First user’s movie' });
  await nextUser.saveItem({ title: 'Next user’s movie' });
  const page = await openApp(user);
  await expect(page.getByText('First user’s movie')).toBeVisible();
  await pressSetting(page, 'Sign out');
  await pressInSheet(page, 'Sign out');

  await signIn(page, nextUser.email);

  await expect(page.getByText('Next user’s movie')).toBeVisible();
  await expect(page.getByText('First user’s movie')).toBeHidden();
});

test('deleting the account signs out its other device and clears it', async ({ user, openApp }) => {
  await user.saveItem({ title: 'Private movie' });
  const [page, otherPage] = [await openApp(user), await openApp(user)];
  await expect(otherPage.getByText('Private movie')).toBeVisible();

  await pressSetting(page, 'Delete account');
  await pressInSheet(page, 'Delete my account');

  await expect(otherPage.getByText('has been deleted')).toBeVisible();
  await expect
    .poll(() => otherPage.evaluate(() => window.services.keyValueStorage.getAllKeys()))
    .toEqual([]);
});

test('Credits names the sources of the loaded catalog', async ({ user, openApp }) => {
  const page = await openApp(user);

  await pressSetting(page, 'Credits');

  await expect(page.getByRole('link', { name: 'TVmaze' })).toBeVisible();
});
