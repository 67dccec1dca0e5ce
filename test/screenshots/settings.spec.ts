import { captureScreen } from './support/capture-screen';
import { expect, openTab, test } from '../e2e/support/fixtures';

test('free account', async ({ user, openApp }) => {
  const page = await openApp(user);
  await openTab(page, 'Settings');
  await captureScreen(page, 'free');

  await page.getByRole('button', { name: 'Appearance' }).click();
  await captureScreen(page, 'appearance');
});

test('premium account with a long name', async ({ createUser, openApp }) => {
  const displayName = 'Alexandra Wilhelmina Featherstonehaugh-Cholmondeley';
  const page = await openApp(await createUser({ displayName, isPremium: true }));
  await openTab(page, 'Settings');
  await captureScreen(page, 'premium');

  await page.getByRole('button', { name: 'Delete account' }).click();
  await captureScreen(page, 'delete-account');
});

test('sign-out with unsynced edits', async ({ user, openApp }) => {
  await user.saveItem({ title: 'Past Lives' });
  const page = await openApp(user);
  await expect(page.getByRole('checkbox')).toBeVisible();
  await page.context().setOffline(true);
  await page.getByRole('checkbox').click();
  await openTab(page, 'Settings');
  await page.getByRole('button', { name: 'Sign out' }).click();
  await captureScreen(page, 'sign-out-unsynced');
});

test('credits', async ({ user, openApp }) => {
  const page = await openApp(user);
  await openTab(page, 'Settings');
  await page.context().setOffline(true);
  await page.getByRole('button', { name: 'Credits' }).click();
  await expect(page.getByText('Couldn’t load sources')).toBeVisible();
  await captureScreen(page, 'credits-offline');

  await page.context().setOffline(false);
  await expect(page.getByRole('link', { name: 'TVmaze' })).toBeVisible();
  await captureScreen(page, 'credits');
});

test('render error', async ({ openApp }) => {
  const page = await openApp(undefined, {
    configureServices: (services) => {
      services.appleSignIn.isSupported = true;
      services.appleSignIn.Button = () => {
        throw new Error('Render failed');
      };
    },
  });
  await expect(page.getByText('Something went wrong')).toBeVisible();
  await captureScreen(page, 'render-error');
});
