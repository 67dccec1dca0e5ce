import type { Page } from '@playwright/test';

import type { PushChange } from '@/api/sync';
import { expect, test } from '@test/e2e/support/fixtures';
import type { TestUser } from '@test/e2e/support/test-user';

import { captureScreen } from './support/capture-screen';

const TITLES = [
  'Past Lives',
  'Everything Everywhere All at Once, and Its Very Long Making-Of',
  'Arrival',
];

async function saveItems(user: TestUser): Promise<void> {
  for (const title of TITLES) await user.saveItem({ title, year: 2023 });
}

async function checkOffItems(page: Page, count: number): Promise<void> {
  for (const title of TITLES.slice(0, count))
    await page.getByRole('checkbox', { name: title }).click();
}

async function captureBannerAndScreen(page: Page, text: string, name: string): Promise<void> {
  const banner = page.getByRole('button', { name: text });
  await expect(banner).toBeVisible();
  await captureScreen(page, `${name}-banner`);
  await banner.click();
  await captureScreen(page, name);
}

test('offline, then synced', async ({ user, openApp }) => {
  await saveItems(user);
  const page = await openApp(user);
  await expect(page.getByRole('checkbox')).toHaveCount(TITLES.length);
  await page.context().setOffline(true);
  await checkOffItems(page, 3);
  await captureBannerAndScreen(page, 'You’re offline', 'offline');

  await page.context().setOffline(false);
  await expect(page.getByText('Everything is synced')).toBeVisible();
  await captureScreen(page, 'synced');
});

test('rejected changes', async ({ user, openApp }) => {
  await saveItems(user);
  const page = await openApp(user);
  const codes = ['premium_required', 'invalid_change'];
  await page.route('**/sync/push', (route) => {
    const changes: PushChange[] = route.request().postDataJSON().changes;
    const results = changes.map(({ id }) => ({ id, status: 'rejected', code: codes.shift() }));
    return route.fulfill({ json: { results } });
  });
  await checkOffItems(page, 2);
  await captureBannerAndScreen(page, '2 changes couldn’t sync', 'rejected');

  await page.getByRole('button', { name: 'Discard Past Lives' }).click();
  await captureScreen(page, 'discard');
});

test('a refusal', async ({ user, openApp }) => {
  await saveItems(user);
  const page = await openApp(user);
  await page.route('**/sync/push', (route) =>
    route.fulfill({ status: 503, json: { code: 'service_unavailable' } }),
  );
  await checkOffItems(page, 1);
  await captureBannerAndScreen(page, 'Sync is paused', 'refused');
});
