import { expect, type Page } from '@playwright/test';

import { TEST_CODE } from './test-user';

export async function requestCode(page: Page, email: string): Promise<void> {
  await page.getByLabel('Email address').fill(email);
  await page.getByRole('button', { name: 'Email me a code' }).click();
  await expect(page.getByLabel('6-digit code')).toBeVisible();
}

/** Signs in through the screens. */
export async function signIn(page: Page, email: string): Promise<void> {
  await requestCode(page, email);
  await page.getByLabel('6-digit code').fill(TEST_CODE);
}
