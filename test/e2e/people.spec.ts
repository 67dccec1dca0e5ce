import { expect, openTab } from './support/fixtures';
import {
  choosePersonAction,
  getButton,
  openConnections,
  openPerson,
  test,
} from './support/sharing';
import type { TestUser } from './support/test-user';

async function getPeopleNames(user: TestUser): Promise<string[]> {
  const { people } = (await user.api.get('/sync/pull')).data;
  return people.map(({ name }: { name: string }) => name).sort();
}

test('a person can be added and renamed', async ({ user, openApp }) => {
  const page = await openApp(user);
  await openTab(page, 'People');
  await getButton(page, 'Add a person').first().click();
  await page.getByLabel('Name', { exact: true }).fill('Sam');
  await getButton(page, 'Add').click();

  await getButton(page, 'Sam, No picks yet').click();
  await choosePersonAction(page, 'Rename');
  await page.getByLabel('Name', { exact: true }).fill('Samira');
  await getButton(page, 'Save').click();

  await expect(page.getByRole('heading', { name: 'Samira' })).toBeVisible();
  await expect.poll(() => getPeopleNames(user)).toEqual(['Samira']);
});

test('deleting a person keeps their item and reason', async ({ user, openApp }) => {
  await user.saveItem({
    title: 'Dune',
    recommenderId: await user.savePerson('Sam'),
    reason: 'See it big',
  });
  const page = await openApp(user);
  await openPerson(page, 'Sam');

  await choosePersonAction(page, 'Delete person');
  await getButton(page, 'Delete').click();

  await expect(page.getByText('Who told you about it?')).toBeVisible();
  await expect
    .poll(() => user.getItems())
    .toMatchObject([{ title: 'Dune', recommenderId: null, reason: 'See it big' }]);
});

test('two people can be merged, and the merge undone', async ({ user, openApp }) => {
  const samId = await user.savePerson('Sam');
  const sammyId = await user.savePerson('Sammy');
  await user.saveItem({ title: 'Dune', recommenderId: samId });
  const itemId = await user.saveItem({ title: 'Heat', recommenderId: sammyId });
  const getRecommenderId = async () =>
    (await user.getItems()).find(({ id }) => id === itemId)?.recommenderId;
  const page = await openApp(user);
  await openPerson(page, 'Sammy');

  await choosePersonAction(page, 'Merge with another person');
  await page.getByRole('radio', { name: 'Sam, 1 pick' }).click();
  await expect(page.getByLabel('To try: 2')).toBeVisible();
  await expect.poll(getRecommenderId).toBe(samId);

  await getButton(page, 'Undo').click();
  await expect.poll(getRecommenderId).toBe(sammyId);
  expect(await getPeopleNames(user)).toEqual(['Sam', 'Sammy']);
});

test('a linked person’s name replaces the connection’s', async ({ alex, blake, openApp }) => {
  await blake.savePerson('Lexi');
  const page = await openApp(blake);
  await openPerson(page, 'Lexi');

  await choosePersonAction(page, 'Link to a connection');
  await page.getByRole('radio', { name: 'Alex' }).click();
  await getButton(page, 'Back').click();
  await openConnections(page);

  await expect(getButton(page, 'More actions for Lexi')).toBeVisible();
  await expect
    .poll(async () => (await blake.api.get('/sync/pull')).data.people)
    .toMatchObject([{ connectionUserId: alex.id }]);
});

test('a pick added from a person’s page is credited to them', async ({ user, openApp }) => {
  const personId = await user.savePerson('Sam');
  const page = await openApp(user);
  await openPerson(page, 'Sam');

  await getButton(page, 'Add a pick from Sam').click();
  await page.getByLabel('What was recommended?').fill('Poster Movie');
  await getButton(page, /^Save Poster Movie/).click();

  await expect.poll(() => user.getItems()).toMatchObject([{ recommenderId: personId }]);
});
