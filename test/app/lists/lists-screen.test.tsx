import { randomUUID } from 'node:crypto';

import { screen, userEvent, waitFor } from '@testing-library/react-native';

import { createRankedList } from '@/domain/ranked-lists';
import { pressButton, pressTab } from '@test/support/render-app';
import { renderLibrary } from '@test/support/render-library';
import { dismissSheet } from '@test/support/render-quick-add';

async function openLists(isPremium: boolean) {
  const environment = await renderLibrary([], { isPremium });
  await pressTab('Lists');
  return environment;
}

it.each(['New goal', 'New ranked list', 'Stats'])(
  '"%s" leads a free account to the paywall',
  async (name) => {
    await openLists(false);
    await pressButton(name);
    expect(await screen.findByText('Sayso Premium')).toBeOnTheScreen();
  },
);

it('shows a message beside a goal target past the limit', async () => {
  await openLists(true);
  await pressButton('New goal');
  await userEvent.type(screen.getByLabelText('How many'), '001');
  await pressButton('Set goal');
  expect(await screen.findByText('Enter a number from 1 to 1,000.')).toBeOnTheScreen();
});

it('refuses a second folder with the same name', async () => {
  await openLists(true);
  await pressButton('Edit folders');
  await pressButton(/^New folder/);
  await userEvent.type(screen.getByLabelText('Folder name'), 'movies');
  await pressButton('Create folder');
  expect(await screen.findByText('You already have a folder with this name.')).toBeOnTheScreen();
});

describe('after Premium ends', () => {
  async function openLapsedList() {
    const { account } = await openLists(false);
    account.applyEdits([createRankedList(randomUUID(), 'Best', [])]);
    await pressButton(/^Best/);
    await screen.findByText('This list is read-only');
    return account;
  }

  it('a ranked list offers no way to add items', async () => {
    await openLapsedList();
    expect(screen.queryByRole('button', { name: 'Add items' })).not.toBeOnTheScreen();
  });

  it('a ranked list can be deleted', async () => {
    const account = await openLapsedList();
    await pressButton('More actions');
    await pressButton('Delete list');
    await pressButton('Delete list');
    await waitFor(() => expect(account.getRecords('rankedList')).toEqual([]));
  });
});

describe('dismissing a sheet', () => {
  it('brings back a typed name on "Keep editing"', async () => {
    await openLists(true);
    await pressButton('New ranked list');
    await userEvent.type(screen.getByLabelText('List name'), 'Best');
    await dismissSheet();
    await pressButton('Keep editing');
    expect(await screen.findByLabelText('List name')).toHaveDisplayValue('Best');
  });

  it('brings back a changed goal on "Keep editing"', async () => {
    await openLists(true);
    await pressButton('New goal');
    await userEvent.type(screen.getByLabelText('How many'), '0');
    await dismissSheet();
    await pressButton('Keep editing');
    expect(await screen.findByLabelText('How many')).toHaveDisplayValue('50');
  });

  it('asks nothing when the input is unchanged', async () => {
    await openLists(true);
    await pressButton('New goal');
    await dismissSheet();
    expect(screen.queryByText('Discard your changes?')).not.toBeOnTheScreen();
  });
});

it('names the empty range in Stats', async () => {
  await openLists(true);
  await pressButton('Stats');
  await pressTab('This year');
  expect(await screen.findByText('Nothing finished this year')).toBeOnTheScreen();
});
