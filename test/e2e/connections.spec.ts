import { expect } from './support/fixtures';
import {
  createInviteCode,
  enterInviteCode,
  getButton,
  openConnections,
  saveDisplayName,
  test,
} from './support/sharing';
import { signIn } from './support/sign-in';
import { createTestEmail } from './support/test-user';

test('acceptance check 6: a shared code connects two accounts', async ({ createUser, openApp }) => {
  const inviterPage = await openApp(await createUser());
  const inviteePage = await openApp(await createUser());

  await openConnections(inviterPage);
  await getButton(inviterPage, 'Get my code').click();
  await saveDisplayName(inviterPage, 'Alex');
  await getButton(inviterPage, 'Share').click();
  const [invitation = ''] = await inviterPage.evaluate(() => window.services.sharing.sharedTexts);

  await openConnections(inviteePage);
  await enterInviteCode(inviteePage, invitation);
  await saveDisplayName(inviteePage, 'Blake');

  await expect(getButton(inviteePage, 'More actions for Alex')).toBeVisible();
  await expect(getButton(inviterPage, 'More actions for Blake')).toBeVisible();
});

test('a code is replaced on screen once a friend has used it', async ({
  alex,
  createUser,
  openApp,
}) => {
  const code = await createInviteCode(alex);
  const page = await openApp(alex);
  await openConnections(page);
  const shownCode = page.getByLabel(/^Invite code/);
  await expect(shownCode).toContainText(code.slice(0, 4));

  const friend = await createUser({ displayName: 'Blake' });
  await friend.api.post('/invites/redeem', { code });

  await expect(shownCode).not.toContainText(code.slice(0, 4));
});

test('Copy puts the code on the clipboard', async ({ alex, openApp }) => {
  const code = await createInviteCode(alex);
  const page = await openApp(alex);
  await openConnections(page);
  await getButton(page, 'Copy').click();
  await expect(page.getByText('Code copied')).toBeVisible();
  expect(await page.evaluate(() => navigator.clipboard.readText())).toBe(code);
});

test('an invite link survives signing in', async ({ alex, openApp }) => {
  const code = await createInviteCode(alex);
  const page = await openApp(undefined, { path: `/invite/${code}` });
  await signIn(page, createTestEmail());
  await expect(page.getByLabel('Enter a friend’s code')).toHaveValue(code);
});

test('each refused code has its own message', async ({ alex, blake, openApp }) => {
  const page = await openApp(alex);
  await openConnections(page);

  await enterInviteCode(page, await createInviteCode(alex));
  await expect(page.getByRole('alert')).toContainText('That’s your own code');
  await enterInviteCode(page, await createInviteCode(blake));
  await expect(page.getByRole('alert')).toContainText('Already connected');
  await enterInviteCode(page, 'ABCD2345');
  await expect(page.getByRole('alert')).toContainText('expired or doesn’t exist');
});

test('removing a connection removes it on both sides', async ({ alex, blake, openApp }) => {
  const alexPage = await openApp(alex);
  const blakePage = await openApp(blake);
  await openConnections(alexPage);
  await openConnections(blakePage);
  await expect(getButton(blakePage, 'More actions for Alex')).toBeVisible();

  await getButton(alexPage, 'More actions for Blake').click();
  await getButton(alexPage, 'Remove connection').click();
  await getButton(alexPage, 'Remove').click();

  await expect(alexPage.getByText('Nobody yet')).toBeVisible();
  await expect(blakePage.getByText('Nobody yet')).toBeVisible();
});
