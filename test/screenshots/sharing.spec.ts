import { captureScreen } from './support/capture-screen';
import { expect, openTab } from '../e2e/support/fixtures';
import { getButton, openSendSheet, sendThroughApi, test } from '../e2e/support/sharing';

const INBOX_URL = /\/api\/v1\/inbox(\?|$)/;

test('inbox', async ({ createUser, openApp }) => {
  const page = await openApp(await createUser({ email: 'demo@sayso.test' }));
  await openTab(page, 'Inbox');
  await captureScreen(page, 'inbox');
  await page.context().setOffline(true);
  await captureScreen(page, 'inbox-offline');
});

test('inbox entry variants', async ({ alex, blake, createUser, openApp }) => {
  const formerFriend = await createUser({ displayName: 'Casey' });
  await formerFriend.connectTo(blake);
  await sendThroughApi(formerFriend, blake, {
    payload: {
      category: 'place',
      title:
        'The Long Table at the End of the Very Last Pier, Past the Lighthouse and the Old Boat Sheds',
      address: '3 Example Road, London',
    },
  });
  await formerFriend.api.delete('/account');
  await sendThroughApi(alex, blake, {
    kind: 'thanks',
    verdict: 'loved',
    payload: { category: 'tv', title: 'The Bear', year: 2022 },
  });
  await sendThroughApi(alex, blake, {
    payload: { category: 'book', title: 'Piranesi' },
    message: 'Strange for 40 pages, then perfect.',
  });
  const page = await openApp(blake);
  await openTab(page, 'Inbox');

  await getButton(page, 'Accept Piranesi').click();
  await expect(getButton(page, 'Done')).toBeVisible();
  await captureScreen(page, 'inbox-accept');
  await getButton(page, 'Done').click();
  await captureScreen(page, 'inbox-variants');
});

test('inbox without entries', async ({ user, openApp }) => {
  const page = await openApp(user);
  const response = Promise.withResolvers<void>();
  await page.route(INBOX_URL, (route) => response.promise.then(() => route.abort()));
  await openTab(page, 'Inbox');
  await captureScreen(page, 'inbox-loading');

  response.resolve();
  await expect(getButton(page, 'Try again')).toBeVisible();
  await captureScreen(page, 'inbox-unreachable');

  await page.unroute(INBOX_URL);
  await getButton(page, 'Try again').click();
  await captureScreen(page, 'inbox-empty');
});

test('send', async ({ alex, createUser, openApp }) => {
  for (const displayName of ['Sam', 'Priya', 'Theo', 'Noor']) {
    await alex.connectTo(await createUser({ displayName }));
  }
  await alex.saveCatalogItem('movie', 'Past Lives');
  const page = await openApp(alex);
  await openSendSheet(page, 'Past Lives');
  await page.getByRole('checkbox', { name: 'Priya' }).click();
  await page.getByLabel('Message (optional)').fill('You will think about it for a week.');
  await captureScreen(page, 'send');

  await page.context().setOffline(true);
  await captureScreen(page, 'send-offline');
});

test('send past the daily limit', async ({ alex, blake, openApp }) => {
  for (let sendCount = 0; sendCount < 50; sendCount++) {
    await sendThroughApi(alex, blake, { payload: { category: 'book', title: 'Piranesi' } });
  }
  await alex.saveCatalogItem('movie', 'Past Lives');
  const page = await openApp(alex);
  await openSendSheet(page, 'Past Lives');
  await getButton(page, 'Send to Blake').click();
  await expect(page.getByText('Sending resumes')).toBeVisible();
  await captureScreen(page, 'send-limit');
});

test('send without connections', async ({ user, openApp }) => {
  await user.saveCatalogItem('movie', 'Past Lives');
  const page = await openApp(user);
  await openSendSheet(page, 'Past Lives');
  await captureScreen(page, 'send-no-connections');
});

test('notifications denied', async ({ user, openApp }) => {
  const page = await openApp(user, {
    configureServices: (services) => (services.push.registration = { status: 'denied' }),
  });
  await openTab(page, 'Settings');
  await page.getByRole('switch', { name: 'Notifications' }).click();
  await getButton(page, 'Open settings').scrollIntoViewIfNeeded();
  await captureScreen(page, 'notifications-denied');
});
