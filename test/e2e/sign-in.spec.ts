import type { Page } from '@playwright/test';

import { expect, test } from './support/fixtures';
import { requestCode, signIn } from './support/sign-in';
import { createTestEmail, TEST_CODE } from './support/test-user';

const getLibraryHeading = (page: Page) => page.getByRole('heading', { name: 'Library' });

test('a new address and its code lead to Library', async ({ openApp }) => {
  const page = await openApp();

  await signIn(page, createTestEmail());

  await expect(getLibraryHeading(page)).toBeVisible();
});

test('the case of an address and its surrounding spaces do not matter', async ({
  user,
  openApp,
}) => {
  await user.saveItem({ title: 'Saved earlier' });
  const page = await openApp();

  await signIn(page, ` ${user.email.toUpperCase()} `);

  await expect(page.getByText('Saved earlier').first()).toBeVisible();
});

test('a wrong code is explained', async ({ openApp }) => {
  const page = await openApp();
  await requestCode(page, createTestEmail());

  await page.getByLabel('6-digit code').fill('123456');

  await expect(page.getByRole('alert')).toHaveText(/That code isn’t right/);
});

test('a code is pasted out of a copied sentence', async ({ openApp }) => {
  const page = await openApp();
  await requestCode(page, createTestEmail());
  await page.evaluate((code) => navigator.clipboard.writeText(`Your code is ${code}.`), TEST_CODE);

  await page.getByRole('button', { name: 'Paste code' }).click();

  await expect(getLibraryHeading(page)).toBeVisible();
});

test('the session outlasts a restart', async ({ openApp }) => {
  const page = await openApp();
  await signIn(page, createTestEmail());
  await expect(getLibraryHeading(page)).toBeVisible();

  await page.reload();

  await expect(getLibraryHeading(page)).toBeVisible();
});
