import { screen, userEvent } from '@testing-library/react-native';

import { pressButton, pressTab, renderApp } from '@test/support/render-app';
import { createSharingEnvironment, type SharingEnvironment } from '@test/support/sharing';

let environment: SharingEnvironment;

beforeEach(() => {
  environment = createSharingEnvironment();
});

async function openPeople() {
  await renderApp(environment);
  await pressTab('People');
}

async function choosePersonAction(name: string, action: string) {
  await openPeople();
  await pressButton(new RegExp(`^${name},`));
  await pressButton('More actions');
  await pressButton(action);
}

describe('People', () => {
  test('shows a person’s counts and track record', async () => {
    const recommenderId = environment.savePerson('Sam');
    environment.saveItem({ title: 'Dune', recommenderId, status: 'done', verdict: 'loved' });
    environment.saveItem({ title: 'Heat', recommenderId, status: 'done', verdict: 'liked' });
    environment.saveItem({ title: 'Alien', recommenderId });
    await openPeople();
    expect(
      await screen.findByRole('button', { name: 'Sam, 3 picks · 2 done, You loved 1 of 2' }),
    ).toBeVisible();
  });

  test('marks a person as connected only while the connection exists', async () => {
    environment.savePerson('Sam', environment.connectTo('Samira'));
    environment.savePerson('Theo', 'removed-user');
    await openPeople();
    expect(
      await screen.findByRole('button', { name: 'Sam, No picks yet, Connected' }),
    ).toBeVisible();
    expect(await screen.findByRole('button', { name: 'Theo, No picks yet' })).toBeVisible();
  });

  test('refuses to add a name twice', async () => {
    environment.savePerson('Sam');
    await openPeople();
    await screen.findByText('Sam');
    await pressButton('Add a person');
    await userEvent.paste(await screen.findByLabelText('Name'), ' sam');
    await pressButton('Add');
    expect(await screen.findByRole('alert')).toHaveTextContent('Sam is already in your people.');
  });

  test('filters a long list by name', async () => {
    for (let number = 1; number <= 9; number++) environment.savePerson(`Friend ${number}`);
    await openPeople();
    await userEvent.paste(await screen.findByLabelText('Filter by name'), '7');
    expect(screen.getAllByRole('button', { name: /^Friend/ })).toHaveLength(1);
  });
});

describe('Person', () => {
  test('separates what is still to try from what is finished', async () => {
    const recommenderId = environment.savePerson('Sam');
    const doneAt = new Date().toISOString();
    environment.saveItem({
      title: 'Dune',
      recommenderId,
      status: 'done',
      doneAt,
      verdict: 'loved',
    });
    environment.saveItem({ title: 'Heat', recommenderId });
    await openPeople();
    await pressButton(/^Sam,/);
    expect(
      await screen.findByRole('button', { name: /^Dune, Watched .*, Loved it$/ }),
    ).toBeVisible();
    expect(screen.getAllByRole('checkbox')).toEqual([screen.getByLabelText('Mark watched: Heat')]);
  });

  test('suggests merging when renamed to an existing name', async () => {
    environment.savePerson('Sam');
    environment.savePerson('Sammy');
    await choosePersonAction('Sammy', 'Rename');
    await userEvent.paste(await screen.findByLabelText('Name'), 'Sam');
    await pressButton('Save');
    expect(await screen.findByRole('alert')).toHaveTextContent(/merge the two/);
  });

  test('is restored with their picks when a deletion is undone', async () => {
    environment.saveItem({ title: 'Dune', recommenderId: environment.savePerson('Sam') });
    await choosePersonAction('Sam', 'Delete person');
    await pressButton('Delete');
    await screen.findByText('Who told you about it?');
    await pressButton('Undo');
    expect(await screen.findByRole('button', { name: 'Sam, 1 pick' })).toBeVisible();
  });

  test('cannot be merged while one of their picks is locked', async () => {
    environment.savePerson('Sam');
    environment.saveItem({
      title: 'Tartine',
      category: 'place',
      recommenderId: environment.savePerson('Sammy'),
    });
    await choosePersonAction('Sammy', 'Merge with another person');
    expect(await screen.findByText(/changing those needs Premium/)).toBeVisible();
  });

  test('can be unlinked from a connection', async () => {
    environment.savePerson('Sam', environment.connectTo('Samira'));
    await choosePersonAction('Sam', 'Unlink from connection');
    await screen.findByText('Unlinked Sam');
    expect(screen.queryByText('Connected')).toBeNull();
  });
});
