import { captureScreen } from './support/capture-screen';
import { expect, openTab } from '../e2e/support/fixtures';
import {
  choosePersonAction,
  enterInviteCode,
  getButton,
  openConnections,
  openPerson,
  test,
} from '../e2e/support/sharing';

const DEMO_USER = { email: 'demo@sayso.test' };

test('people', async ({ createUser, openApp }) => {
  const page = await openApp(await createUser(DEMO_USER));
  await openTab(page, 'People');
  await captureScreen(page, 'recommenders');

  await openPerson(page, 'Sam');
  await captureScreen(page, 'person');
  await getButton(page, 'More actions').click();
  await captureScreen(page, 'person-menu');
  await getButton(page, 'Merge with another person').click();
  await captureScreen(page, 'merge');
});

test('first person', async ({ blake, openApp }) => {
  const page = await openApp(blake);
  await openTab(page, 'People');
  await captureScreen(page, 'empty');

  await blake.savePerson('Alexandra Featherstonehaugh-Cholmondeley from the book club');
  await getButton(page, /^Alexandra/).click();
  await captureScreen(page, 'person-empty');
  await choosePersonAction(page, 'Link to a connection');
  await captureScreen(page, 'link');
});

test('connections', async ({ createUser, openApp }) => {
  const page = await openApp(await createUser(DEMO_USER));
  await openConnections(page);
  await captureScreen(page, 'connections');

  await enterInviteCode(page, 'ABCD2345');
  await expect(page.getByRole('alert')).toBeVisible();
  await page.context().setOffline(true);
  await captureScreen(page, 'connections-offline');
  await getButton(page, 'More actions for Sam').click();
  await captureScreen(page, 'connection-menu');
});

test('invite link', async ({ user, openApp }) => {
  const page = await openApp(user, { path: '/invite/K7QM4XPD' });
  await captureScreen(page, 'invite-link');
  await getButton(page, 'Connect').click();
  await captureScreen(page, 'display-name');
});

test('many people', async ({ user, openApp }) => {
  for (const name of 'Ana Ben Chen Dara Émile Farah Gus Hana Ivo Jun Kofi'.split(' ')) {
    await user.savePerson(name);
  }
  const page = await openApp(user);
  await openTab(page, 'People');
  await page.getByLabel('Filter by name').fill('Zoe');
  await captureScreen(page, 'no-match');

  await page.getByLabel('Filter by name').clear();
  await getButton(page, /^Ana,/).click();
  await choosePersonAction(page, 'Merge with another person');
  await captureScreen(page, 'merge-many');
});
