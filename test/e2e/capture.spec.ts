import type { Page } from '@playwright/test';

import { formatShareText } from '@/domain/share-text';

import { expect, openTab, test } from './support/fixtures';
import { clickButton, getCaptureField, openQuickAdd } from './support/quick-add';

const IMDB_LINK = 'https://www.imdb.com/title/tt99999901/';

const getVisibleText = (page: Page, text: string) => page.getByText(text).filter({ visible: true });

test('acceptance check 2: a saved result is at the top with its artwork, description and rating', async ({
  user,
  openApp,
}) => {
  await user.saveItem({ title: 'Older Movie' });
  const page = await openApp(user);
  await expect(page.getByText('Older Movie')).toBeVisible();
  await openQuickAdd(page, 'poster movie');
  await page.getByRole('tab', { name: 'Movies' }).click();
  await clickButton(page, 'Save Poster Movie');
  await clickButton(page, 'Done');

  const card = page.getByRole('button', { name: /^Poster Movie.*rated 7\.9/ });
  const olderCard = page.getByRole('button', { name: /^Older Movie/ });
  await expect(card.locator('img[src*="/catalog/artwork/"]').last()).not.toHaveJSProperty(
    'naturalWidth',
    0,
  );
  expect((await card.boundingBox())?.y).toBeLessThan(Number((await olderCard.boundingBox())?.y));
  await card.click();
  await expect(page.getByText('A movie with artwork, a rating and a trailer.')).toBeVisible();
});

test('acceptance check 3: a recommender and reason show on the item and under People', async ({
  user,
  openApp,
}) => {
  const page = await openApp(user);
  await openQuickAdd(page, 'poster movie');
  await clickButton(page, 'Save Poster Movie');
  await page.getByLabel('Their name').fill('Sam');
  await page.getByLabel('What did they say?').fill('See it big');
  await clickButton(page, 'Done');

  await clickButton(page, 'Poster Movie');
  await expect(page.getByRole('button', { name: 'Edit recommendation from Sam' })).toBeVisible();
  await expect(getVisibleText(page, '“See it big”')).toBeVisible();
  await clickButton(page, 'Back');
  await openTab(page, 'People');
  await expect(page.getByRole('button', { name: /^Sam, 1 pick/ })).toBeVisible();
});

test('one line and three taps save a title, a known person and a reason', async ({
  user,
  openApp,
}) => {
  const recommenderId = await user.savePerson('Sam');
  const page = await openApp(user);
  await openQuickAdd(page, 'dune from Sam - see it big');
  await clickButton(page, 'Save Dune, Movie · 2021');
  await clickButton(page, 'Done');

  await expect(page.getByRole('button', { name: /^Dune.*from Sam/ })).toBeInViewport();
  await expect
    .poll(() => user.getItems())
    .toMatchObject([{ title: 'Dune', recommenderId, reason: 'see it big' }]);
});

test('a new name is offered as a chip and stays selected for the next tip', async ({
  user,
  openApp,
}) => {
  const page = await openApp(user);
  await openQuickAdd(page, 'poster movie from theo');
  await clickButton(page, 'From Theo? Add them');
  await clickButton(page, 'Save Poster Movie');
  await clickButton(page, 'Add another');
  await getCaptureField(page).fill('escape from new york');
  await clickButton(page, 'Save Escape from New York');
  await clickButton(page, 'Done');

  await expect(page.getByRole('button', { name: /from Theo$/ })).toHaveCount(2);
});

test('typing a word sends one search', async ({ user, openApp }) => {
  const page = await openApp(user);
  await page.clock.install();
  await openQuickAdd(page);
  const queries: (string | null)[] = [];
  await page.route('**/catalog/search?*', (route) => {
    queries.push(new URL(route.request().url()).searchParams.get('query'));
    return route.continue();
  });

  await page.clock.pauseAt(Date.now() + 60_000);
  for (const letter of 'dune') {
    await getCaptureField(page).press(letter);
    await page.clock.runFor(200);
  }
  await page.clock.resume();

  await expect(page.getByText('Dune: Part Two')).toBeVisible();
  expect(queries).toEqual(['dune']);
});

test('a tap outside the save sheet keeps what was typed', async ({ user, openApp }) => {
  const page = await openApp(user);
  await openQuickAdd(page, 'poster movie');
  await clickButton(page, 'Save Poster Movie');
  // Unlike `fill`, a click waits until the sheet has opened and accepts touches.
  await page.getByLabel('Your note').click();
  await page.getByLabel('Your note').fill('With Mum');
  await page.getByRole('dialog').click({ position: { x: 200, y: 40 } });

  await expect(page.getByRole('button', { name: /^Open Poster Movie.*saved$/ })).toBeVisible();
  await expect.poll(() => user.getItems()).toMatchObject([{ note: 'With Mum' }]);
});

test('a pasted link finds its title and stays on the item', async ({ user, openApp }) => {
  const page = await openApp(user);
  await openQuickAdd(page);
  await page.evaluate((link) => navigator.clipboard.writeText(link), IMDB_LINK);
  await clickButton(page, 'Paste a link');
  await clickButton(page, 'Save Poster Movie');

  await expect
    .poll(() => user.getItems())
    .toMatchObject([{ title: 'Poster Movie', link: IMDB_LINK }]);
});

test('share text pastes back as the same item', async ({ user, openApp }) => {
  const subject = { category: 'movie', title: 'Dune', year: 1984, creator: 'David Lynch' } as const;
  const page = await openApp(user);
  await openQuickAdd(page, formatShareText(subject));
  await clickButton(page, 'Save Dune');

  await expect.poll(() => user.getItems()).toMatchObject([subject]);
});

test('a share that launches the app opens Quick Add', async ({ user, openApp }) => {
  const page = await openApp(user, {
    configureServices: (services) =>
      services.sharing.receiveShare('https://letterboxd.com/film/poster-movie/'),
  });

  await expect(getCaptureField(page)).toHaveValue('Poster Movie');
  await clickButton(page, 'Save Poster Movie');
  await clickButton(page, 'Done');
  await expect(page.getByRole('button', { name: /^Poster Movie/ })).toBeVisible();
});

test('a duplicate opens the saved item and gains a second recommender', async ({
  user,
  openApp,
}) => {
  await user.saveCatalogItem('movie', 'poster movie', {
    recommenderId: await user.savePerson('Sam'),
  });
  await user.savePerson('Priya');
  const page = await openApp(user);
  await expect(page.getByText('Poster Movie')).toBeVisible();
  await openQuickAdd(page, 'poster movie from Priya - twice');
  await clickButton(page, 'Open Poster Movie');
  await expect(page.getByText('Already in your library')).toBeVisible();
  await clickButton(page, 'Add recommender');

  await expect(
    page.getByRole('button', { name: /^Edit recommendation from (Sam|Priya)/ }),
  ).toHaveCount(2);
  expect(await user.getItems()).toHaveLength(1);
});

test('after a failed search the item still saves and gets its details', async ({
  user,
  openApp,
}) => {
  const page = await openApp(user);
  await page.route('**/catalog/search?*', (route) => route.abort());
  await openQuickAdd(page, 'Test Book');
  await expect(page.getByText('Couldn’t load details')).toBeVisible();
  await clickButton(page, 'Save “Test Book” as typed');
  await page.getByRole('radio', { name: 'Book' }).click();

  await expect(page.getByText('Saved to Books')).toBeVisible();
  await expect.poll(() => user.getItems()).toMatchObject([{ creator: 'Ada Example' }]);
});

test('"Wrong match?" replaces the details and keeps the note', async ({ user, openApp }) => {
  await user.saveCatalogItem('movie', 'dune 2021', { note: 'With Mum' });
  const page = await openApp(user);
  await clickButton(page, 'Dune');
  await clickButton(page, 'Wrong match?');
  await clickButton(page, 'Use Dune, Movie · 1984');

  await expect
    .poll(() => user.getItems())
    .toMatchObject([{ year: 1984, creator: 'David Lynch', note: 'With Mum' }]);
});

test('"Find details" merges a duplicate and keeps both notes', async ({ user, openApp }) => {
  await user.saveCatalogItem('movie', 'poster movie', { note: 'First note' });
  await user.saveItem({ title: 'That one with the poster', note: 'Second note' });
  const page = await openApp(user);
  await clickButton(page, 'That one with the poster');
  await clickButton(page, 'Find details');
  await page.getByLabel('Search by title').fill('poster movie');
  await clickButton(page, 'Use Poster Movie');
  await clickButton(page, 'Merge them');

  await expect(getVisibleText(page, 'First note')).toContainText('Second note');
  expect(await user.getItems()).toMatchObject([{ title: 'Poster Movie' }]);
});

test('a place search favors the place nearby', async ({ createUser, openApp }) => {
  const user = await createUser({ isPremium: true });
  const page = await openApp(user, {
    configureServices: (services) => (services.location.coordinates = { lat: 35.68, lng: 139.65 }),
  });
  await openQuickAdd(page);
  await page.getByRole('tab', { name: 'Places', exact: true }).click();
  await getCaptureField(page).fill('test bistro');
  await clickButton(page, 'Save Test Bistro');

  await expect
    .poll(() => user.getItems())
    .toMatchObject([{ address: '2 Example Street, Tokyo, Japan' }]);
});
