import { captureScreen } from './support/capture-screen';
import { expect, test } from '../e2e/support/fixtures';
import { requestCode } from '../e2e/support/sign-in';

test('email', async ({ openApp }) => {
  const page = await openApp(undefined, {
    configureServices: (services) => (services.appleSignIn.isSupported = true),
  });
  await captureScreen(page, 'email');

  await page.getByLabel('Email address').fill('sam@example');
  await page.getByRole('button', { name: 'Email me a code' }).click();
  await captureScreen(page, 'email-invalid');
});

test('code', async ({ openApp }) => {
  const page = await openApp();
  await requestCode(page, 'sam.rivera@sayso.test');
  await page.getByLabel('6-digit code').fill('482');
  await captureScreen(page, 'code');

  await page.getByLabel('6-digit code').fill('482913');
  await expect(page.getByRole('alert')).toBeVisible();
  await captureScreen(page, 'code-wrong');
});

test('session expired', async ({ user, openApp }) => {
  const page = await openApp(user);
  await page.evaluate(() => window.services.tokenStorage.setToken('expired'));
  await page.reload();
  await expect(page.getByText('You’ve been signed out')).toBeVisible();
  await captureScreen(page, 'session-expired');
});
