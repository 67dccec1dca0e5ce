import type { Page } from '@playwright/test';

import { openTab } from './fixtures';

export async function openImport(page: Page): Promise<void> {
  await openTab(page, 'Settings');
  await page.getByRole('button', { name: /^Import, / }).click();
}

export async function chooseFile(page: Page, name: string, content: string): Promise<void> {
  const chooser = page.waitForEvent('filechooser');
  await page.getByRole('button', { name: 'Choose a file' }).click();
  await (await chooser).setFiles({ name, mimeType: 'text/plain', buffer: Buffer.from(content) });
}
