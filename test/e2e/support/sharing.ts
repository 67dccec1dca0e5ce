import { randomUUID } from 'node:crypto';

import type { Locator, Page } from '@playwright/test';

import type { InboxEntry } from '@/api/inbox';
import type { SendRequest } from '@/api/sends';

import { test as base, openTab } from './fixtures';
import type { TestUser } from './test-user';

/** Adds two connected accounts, with the display names Alex and Blake. */
export const test = base.extend<{ alex: TestUser; blake: TestUser }>({
  alex: async ({ createUser }, provide) => provide(await createUser({ displayName: 'Alex' })),
  blake: async ({ createUser, alex }, provide) => {
    const blake = await createUser({ displayName: 'Blake' });
    await alex.connectTo(blake);
    await provide(blake);
  },
});

export async function sendThroughApi(
  sender: TestUser,
  recipient: TestUser,
  fields: Omit<SendRequest, 'id' | 'recipientIds'>,
): Promise<void> {
  await sender.api.post('/sends', { id: randomUUID(), recipientIds: [recipient.id], ...fields });
}

export async function getInboxEntries(user: TestUser): Promise<InboxEntry[]> {
  return (await user.api.get('/inbox')).data.entries;
}

export async function createInviteCode(user: TestUser): Promise<string> {
  return (await user.api.post('/invites')).data.code;
}

export function getButton(scope: Page | Locator, name: string | RegExp): Locator {
  return scope.getByRole('button', { name, exact: true });
}

export async function openConnections(page: Page): Promise<void> {
  await openTab(page, 'People');
  await page.getByRole('tab', { name: 'Connections' }).click();
}

export async function enterInviteCode(page: Page, code: string): Promise<void> {
  await page.getByLabel('Enter a friend’s code').fill(code);
  await getButton(page, 'Connect').click();
}

export async function saveDisplayName(page: Page, name: string): Promise<void> {
  await page.getByLabel('Your name').fill(name);
  await getButton(page, 'Save').click();
}

export async function openPerson(page: Page, name: string): Promise<void> {
  await openTab(page, 'People');
  await getButton(page, new RegExp(`^${name},`)).click();
}

export async function choosePersonAction(page: Page, action: string): Promise<void> {
  await getButton(page, 'More actions').click();
  await getButton(page, action).click();
}

/** Opens the Send sheet from the detail screen of a saved item. */
export async function openSendSheet(page: Page, title: string): Promise<void> {
  await getButton(page, new RegExp(`^${title},`)).click();
  await getButton(page, 'Send').click();
}
