import type { Page } from '@playwright/test';

import { captureScreen } from './support/capture-screen';
import { expect, openTab, test } from '../e2e/support/fixtures';

const DEMO_EMAIL = 'demo@sayso.test';

function pressButton(page: Page, name: string | RegExp) {
  return page.getByRole('button', { name }).click();
}

test('free account', async ({ user, openApp }) => {
  const page = await openApp(user);
  await openTab(page, 'Lists');
  await captureScreen(page, 'lists-free');
  await pressButton(page, 'Stats');
  await captureScreen(page, 'paywall');
  await page.evaluate(() => (window.services.billing.outcome = 'failed'));
  await pressButton(page, 'Get Premium');
  await captureScreen(page, 'paywall-failed');
  await page.evaluate(() => (window.services.billing.outcome = 'purchased'));
  await pressButton(page, 'Get Premium');
  await captureScreen(page, 'stats-empty');
});

test('store unavailable', async ({ user, openApp }) => {
  const page = await openApp(user, {
    configureServices: (services) => (services.billing.outcome = 'unavailable'),
  });
  await page.getByRole('tab', { name: 'Places' }).click();
  await captureScreen(page, 'paywall-unavailable');
});

test('lists and stats', async ({ createUser, openApp }) => {
  const page = await openApp(await createUser({ email: DEMO_EMAIL }));
  await openTab(page, 'Lists');
  await captureScreen(page, 'lists');
  await pressButton(page, 'Stats');
  await captureScreen(page, 'stats');
  await page.getByRole('tab', { name: 'All time' }).click();
  await captureScreen(page, 'stats-all-time');
});

test('goals', async ({ createUser, openApp }) => {
  const user = await createUser({ isPremium: true });
  const createdAt = '2026-01-01T00:00:00Z';
  await user.saveItem({ title: 'Heat', status: 'done', doneAt: '2026-02-01T00:00:00Z' });
  await user.saveRecord('goal', {
    category: 'movie',
    target: 1,
    deadline: '2026-09-30',
    createdAt,
  });
  await user.saveRecord('goal', { category: null, target: 4, deadline: '2026-03-31', createdAt });
  const page = await openApp(user);
  await openTab(page, 'Lists');
  await captureScreen(page, 'goals-ended');
  await pressButton(page, 'New goal');
  await captureScreen(page, 'goal-new');
  await pressButton(page, /^Finish by/);
  await captureScreen(page, 'goal-deadline');
});

test('ranked list', async ({ createUser, openApp }) => {
  const page = await openApp(await createUser({ email: DEMO_EMAIL }));
  await openTab(page, 'Lists');
  await pressButton(page, /^Recent favou?rites/);
  await captureScreen(page, 'ranked-list');
  await pressButton(page, 'Add items');
  await captureScreen(page, 'ranked-list-add');
});

test('folders', async ({ createUser, openApp }) => {
  const page = await openApp(await createUser({ email: DEMO_EMAIL }));
  await openTab(page, 'Lists');
  await pressButton(page, 'Edit folders');
  await captureScreen(page, 'folders');
  await pressButton(page, 'Back');
  await pressButton(page, /^Lisbon trip/);
  await captureScreen(page, 'folder');
});

test('after Premium ends', async ({ createUser, openApp }) => {
  const user = await createUser({ email: DEMO_EMAIL });
  const page = await openApp(user);
  const lapsedUser = {
    ...user.session.user,
    isPremium: false,
    premiumUntil: '2026-01-01T00:00:00Z',
  };
  await page.route('**/account', async (route) =>
    route.fulfill({ response: await route.fetch(), json: lapsedUser }),
  );
  await page.reload();
  await page.getByRole('tab', { name: 'Places, Premium' }).click();
  await expect(page.getByText('Places are read-only')).toBeVisible();
  await captureScreen(page, 'places-locked');
  await openTab(page, 'Lists');
  await captureScreen(page, 'lists-locked');
  await pressButton(page, /^Recent favou?rites/);
  await captureScreen(page, 'ranked-list-locked');
});
