import { test as base, expect, type BrowserContext, type Page } from '@playwright/test';

import type { Session } from '@/api/auth';
import { USER_KEY } from '@/sync/session-store';
import type { BrowserServices } from '@dev/browser/browser-services';

import { getAppUrl, getNextApiUrl } from './addresses';
import { TestUser, type UserOptions } from './test-user';

interface OpenOptions {
  /** A deep link's path, such as /invite/ABCD2345. */
  path?: string;
  /** An arrow function that runs in the page at each launch. It cannot use the test's variables. */
  configureServices?: (services: BrowserServices) => void;
}

interface Fixtures {
  /** A new free account. */
  user: TestUser;
  createUser: (options?: UserOptions) => Promise<TestUser>;
  /** Opens the app on a new device: signed in as `user`, or at Sign-in without one. */
  openApp: (user?: TestUser, options?: OpenOptions) => Promise<Page>;
}

interface Device {
  apiUrl: string;
  userKey: string;
  session?: Session;
}

/** Runs in the page. The session is stored at the first launch only, so a sign-out persists. */
function configureDevice(services: BrowserServices, { apiUrl, userKey, session }: Device): void {
  services.apiUrl = apiUrl;
  if (!session || localStorage.getItem('hasLaunched')) return;
  localStorage.setItem('hasLaunched', 'true');
  void services.tokenStorage.setToken(session.token);
  void services.keyValueStorage.setItem(userKey, JSON.stringify(session.user));
}

export const test = base.extend<Fixtures>({
  createUser: async ({}, provide) => provide(TestUser.signIn),

  user: async ({ createUser }, provide) => provide(await createUser()),

  openApp: async ({ browser }, provide) => {
    const contexts: BrowserContext[] = [];
    const uncaughtErrors: Error[] = [];

    await provide(async (user, { path = '/', configureServices = () => {} } = {}) => {
      const context = await browser.newContext();
      contexts.push(context);
      // Each device has a session of its own, so signing out leaves `user.api` usable.
      const session = user && (await TestUser.signIn({ email: user.email })).session;
      const device: Device = { apiUrl: getNextApiUrl(), userKey: USER_KEY, session };
      await context.addInitScript(`window.configureServices = (services) => {
        (${configureDevice})(services, ${JSON.stringify(device)});
        (${configureServices})(services);
      }`);

      const page = await context.newPage();
      page.on('pageerror', (error) => uncaughtErrors.push(error));
      await page.goto(getAppUrl() + path);
      await expect(page.getByRole('heading').first()).toBeVisible();
      return page;
    });

    await Promise.all(contexts.map((context) => context.close()));
    expect(uncaughtErrors, 'The app threw uncaught errors').toEqual([]);
  },
});

export { expect };

export async function openTab(page: Page, name: string): Promise<void> {
  // The tab bar comes after any tabs of the screen itself.
  await page.getByRole('tablist').last().getByRole('tab', { name }).click();
}
