import type { Page } from '@playwright/test';

export const getCaptureField = (page: Page) => page.getByLabel('What was recommended?');

/** Opens Quick Add from an empty or a filled Library, and enters `text`. */
export async function openQuickAdd(page: Page, text = ''): Promise<void> {
  await page.getByRole('button', { name: /^Add( a recommendation)?$/ }).click();
  await getCaptureField(page).fill(text);
}

/** Clicks the first button whose name starts with `prefix`. */
export async function clickButton(page: Page, prefix: string): Promise<void> {
  const name = new RegExp(`^${prefix.replace(/[.?()]/g, '\\$&')}`);
  await page.getByRole('button', { name }).first().click();
}
