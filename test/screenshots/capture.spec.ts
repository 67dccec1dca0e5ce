import type { Page } from '@playwright/test';

import { captureScreen } from './support/capture-screen';
import { expect, test } from '../e2e/support/fixtures';
import { clickButton, getCaptureField, openQuickAdd } from '../e2e/support/quick-add';
import type { TestUser } from '../e2e/support/test-user';

async function seedLibrary(user: TestUser) {
  await user.savePerson('Priya');
  await user.savePerson('Theo');
  await user.saveCatalogItem('book', 'dune', { recommenderId: await user.savePerson('Sam') });
  await user.saveItem({ title: 'That sand movie' });
}

async function captureText(page: Page, text: string, name: string) {
  await expect(page.getByText(text).last()).toBeVisible();
  await captureScreen(page, name);
}

test('saving', async ({ user, openApp }) => {
  await seedLibrary(user);
  const page = await openApp(user);
  await clickButton(page, 'Add a recommendation');
  await captureText(page, 'Catch it in one line', 'idle');
  await getCaptureField(page).fill('dune from Sam');
  await captureText(page, 'Dune: Part Two', 'results');
  await clickButton(page, 'Save Dune: Part Two');
  await page.getByLabel('What did they say?').fill('See it on the biggest screen you can find');
  await captureScreen(page, 'save-sheet');
  await clickButton(page, 'New person');
  await page.getByLabel('Their name').fill('Noor');
  await captureScreen(page, 'new-person');
  await clickButton(page, 'Add another');
  await getCaptureField(page).fill('https://open.spotify.com/album/1vz94WpXDVYIEGja8cjFNa');
  await captureText(page, 'What’s it called?', 'link-and-sticky-person');
});

test('suggestions and duplicates', async ({ user, openApp }) => {
  await seedLibrary(user);
  const page = await openApp(user);
  await openQuickAdd(page, 'that sand movie');
  await captureText(page, 'No matches', 'no-matches');
  await clickButton(page, 'Save “');
  await captureScreen(page, 'category-sheet');
  await page.getByRole('radio', { name: 'Movie' }).click();
  await captureText(page, 'Save anyway', 'typed-duplicate');
  await clickButton(page, 'Save anyway');
  await clickButton(page, 'Undo');
  await getCaptureField(page).fill('dune from pri');
  await captureText(page, 'Dune: Part Two', 'name-suggestions');
  await clickButton(page, 'From Priya?');
  await clickButton(page, 'Open Dune, Book');
  await captureText(page, 'Add recommender', 'duplicate');
});

test('search states', async ({ user, openApp }) => {
  const page = await openApp(user);
  await page.route('**/catalog/search?query=slow', () => {});
  await page.route('**/catalog/search?query=severance', (route) => route.abort());
  await openQuickAdd(page, 'slow');
  await captureScreen(page, 'loading');
  await getCaptureField(page).fill('severance');
  await captureText(page, 'Couldn’t load details', 'failed');
  await getCaptureField(page).fill('https://www.google.com/maps/place/Tartine+Bakery/');
  await captureText(page, 'See Premium', 'locked');
  await page.context().setOffline(true);
  await page.getByRole('tab', { name: 'Books' }).click();
  await getCaptureField(page).fill('A very long title '.repeat(11));
  await captureText(page, 'You’re offline', 'offline');
});

test('places', async ({ createUser, openApp }) => {
  const page = await openApp(await createUser({ isPremium: true }));
  await openQuickAdd(page, 'tartine');
  await page.getByRole('tab', { name: 'Places', exact: true }).click();
  await captureText(page, 'Tartine Bakery', 'places');
});

test('find details', async ({ user, openApp }) => {
  await user.saveCatalogItem('movie', 'dune 2021', { title: 'Dune, the sand one' });
  const page = await openApp(user);
  await clickButton(page, 'Dune');
  await clickButton(page, 'Wrong match?');
  await page.getByLabel('Search by title').fill('dune');
  await captureText(page, 'Current', 'find-details');
  await clickButton(page, 'Use Dune: Part Two');
  await captureText(page, 'Which title', 'title-choice');
});
