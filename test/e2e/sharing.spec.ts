import { expect, openTab } from './support/fixtures';
import { getButton, getInboxEntries, openSendSheet, sendThroughApi, test } from './support/sharing';

const TEST_BOOK = { category: 'book', title: 'Test Book' } as const;

test('acceptance check 7: an unsaved item reaches the inbox with a badge', async ({
  alex,
  blake,
  openApp,
}) => {
  const alexPage = await openApp(alex);
  const blakePage = await openApp(blake);

  await getButton(alexPage, 'Add').click();
  await alexPage.getByLabel('What was recommended?').fill('Poster Movie');
  await getButton(alexPage, /^Send instead: Poster Movie/).click();
  await alexPage.getByLabel('Message (optional)').fill('See it big');
  await getButton(alexPage, 'Send to Blake').click();
  await expect(alexPage.getByText('Sent to Blake')).toBeVisible();

  await blakePage.getByRole('tab', { name: 'Inbox, 1 unread' }).click();
  await expect(blakePage.getByText('Alex sent you a movie')).toBeVisible();
  await expect(blakePage.getByText('Poster Movie')).toBeVisible();
  await expect(blakePage.getByText('“See it big”')).toBeVisible();
  expect(await alex.getItems()).toEqual([]);
});

test('acceptance check 8: accepting saves the item with the sender as recommender', async ({
  alex,
  blake,
  openApp,
}) => {
  const blakePage = await openApp(blake);
  await alex.saveCatalogItem('book', 'Test Book');
  const alexPage = await openApp(alex);
  await openSendSheet(alexPage, 'Test Book');
  await alexPage.getByLabel('Message (optional)').fill('Short and strange');
  await getButton(alexPage, 'Send to Blake').click();

  await openTab(blakePage, 'Inbox');
  await getButton(blakePage, 'Accept Test Book').click();
  await expect(blakePage.getByRole('dialog').getByRole('radio', { name: 'Alex' })).toBeChecked();
  await expect(blakePage.getByLabel('What did they say?')).toHaveValue('Short and strange');
  await getButton(blakePage, 'Done').click();

  await expect(blakePage.getByText('In your library')).toBeVisible();
  await openTab(blakePage, 'Library');
  await expect(getButton(blakePage, /^Test Book,.*from Alex/)).toBeVisible();
  expect(await getInboxEntries(blake)).toMatchObject([{ state: 'accepted' }]);
});

test('accepting a duplicate adds a recommender to the saved item', async ({
  alex,
  blake,
  openApp,
}) => {
  await blake.saveCatalogItem('book', 'Test Book', {
    recommenderId: await blake.savePerson('Sam'),
  });
  await sendThroughApi(alex, blake, { payload: TEST_BOOK });
  const page = await openApp(blake);

  await openTab(page, 'Inbox');
  await getButton(page, 'Accept Test Book').click();
  await getButton(page, 'Done').click();

  await openTab(page, 'Library');
  await expect(page.getByText('Sam +1')).toBeVisible();
  expect(await blake.getItems()).toHaveLength(1);
});

test('an entry can be accepted again after its save was undone', async ({
  alex,
  blake,
  openApp,
}) => {
  await sendThroughApi(alex, blake, { payload: TEST_BOOK });
  const page = await openApp(blake);
  await openTab(page, 'Inbox');
  await getButton(page, 'Accept Test Book').click();
  await getButton(page, 'Undo').click();

  await getButton(page, 'Accept Test Book').click();
  await getButton(page, 'Done').click();

  await expect(page.getByText('In your library')).toBeVisible();
  expect(await blake.getItems()).toHaveLength(1);
});

test('a place is accepted after a purchase on the paywall', async ({ alex, blake, openApp }) => {
  await sendThroughApi(alex, blake, { payload: { category: 'place', title: 'Test Bakery' } });
  const page = await openApp(blake);
  await openTab(page, 'Inbox');

  await getButton(page, 'Accept Test Bakery, Premium').click();
  await getButton(page, 'Get Premium').click();

  await expect(page.getByText('Saved to Places')).toBeVisible();
  expect(await blake.getItems()).toMatchObject([{ title: 'Test Bakery' }]);
});

test('a dismissal can be undone', async ({ alex, blake, openApp }) => {
  await sendThroughApi(alex, blake, { payload: TEST_BOOK });
  const page = await openApp(blake);
  await openTab(page, 'Inbox');

  await getButton(page, 'Dismiss Test Book').click();
  await expect.poll(() => getInboxEntries(blake)).toEqual([]);
  await getButton(page, 'Undo').click();

  await expect(getButton(page, 'Accept Test Book')).toBeVisible();
  await expect.poll(() => getInboxEntries(blake)).toMatchObject([{ state: 'read' }]);
});

test('scrolling loads older entries', async ({ alex, blake, openApp }) => {
  for (let number = 1; number <= 45; number++) {
    await sendThroughApi(alex, blake, { payload: { category: 'book', title: `Volume ${number}` } });
  }
  const page = await openApp(blake);
  await openTab(page, 'Inbox');
  await page.getByText('Volume 45').hover();

  await expect(async () => {
    await page.mouse.wheel(0, 3000);
    await expect(getButton(page, 'Accept Volume 1')).toBeVisible({ timeout: 500 });
  }).toPass();
});

test('a message typed offline is sent after reconnecting', async ({ alex, blake, openApp }) => {
  await alex.saveCatalogItem('book', 'Test Book');
  const page = await openApp(alex);
  await openSendSheet(page, 'Test Book');
  await expect(getButton(page, 'Send to Blake')).toBeVisible();

  await page.context().setOffline(true);
  await page.getByLabel('Message (optional)').fill('For the train');
  await expect(page.getByRole('dialog').getByText('You’re offline')).toBeVisible();
  await page.context().setOffline(false);
  await getButton(page, 'Send to Blake').click();

  await expect.poll(() => getInboxEntries(blake)).toMatchObject([{ message: 'For the train' }]);
});

test('a thank-you reaches the linked connection’s inbox', async ({ alex, blake, openApp }) => {
  const recommenderId = await blake.saveRecord('person', {
    name: 'Lexi',
    connectionUserId: alex.id,
  });
  await blake.saveCatalogItem('book', 'Test Book', { recommenderId });
  const blakePage = await openApp(blake);
  const alexPage = await openApp(alex);

  await blakePage.getByRole('checkbox', { name: 'Mark read: Test Book' }).click();
  await blakePage.getByRole('radio', { name: 'Loved it' }).click();
  await getButton(blakePage, 'Tell Lexi').click();
  await expect(blakePage.getByText('Thank-you sent to Lexi')).toBeVisible();

  await openTab(alexPage, 'Inbox');
  await expect(alexPage.getByText('Blake says thanks')).toBeVisible();
  await expect(alexPage.getByText('Loved it')).toBeVisible();
});

test('an entry outlives its sender’s account', async ({ alex, blake, openApp }) => {
  await sendThroughApi(alex, blake, { payload: TEST_BOOK });
  await alex.api.delete('/account');
  const page = await openApp(blake);
  await openTab(page, 'Inbox');
  await expect(page.getByText('Deleted user sent you a book')).toBeVisible();
});
