import { randomUUID } from 'node:crypto';

import { act, screen, userEvent, waitFor } from '@testing-library/react-native';

import { createPerson } from '@/domain/people';
import { pressButton } from '@test/support/render-app';
import { SAM_ID } from '@test/support/render-library';
import {
  dismissSheet,
  enterLine,
  fillField,
  renderQuickAdd,
  renderWithCatalog,
  SAVE_DUNE,
} from '@test/support/render-quick-add';

async function renderSaveSheet() {
  const environment = await renderQuickAdd();
  await enterLine('dune');
  await pressButton(SAVE_DUNE);
  return environment;
}

describe('the save sheet', () => {
  test('keeps what was typed when it is dismissed', async () => {
    const { getSavedItems } = await renderSaveSheet();
    await pressButton('New person');
    await fillField('Their name', 'sam');
    await fillField('What did they say?', 'See it big');
    await fillField('Your note', 'With Mum');
    await dismissSheet();
    await waitFor(() =>
      expect(getSavedItems()).toMatchObject([
        { recommenderId: SAM_ID, reason: 'See it big', note: 'With Mum' },
      ]),
    );
  });

  test('shows an error beside a name that is too long', async () => {
    await renderSaveSheet();
    await pressButton('New person');
    await fillField('Their name', 'a'.repeat(61));
    await pressButton('Done');
    expect(await screen.findByText('Use 60 characters or fewer.')).toBeOnTheScreen();
  });

  test('reopens with its text when it is dismissed with invalid input', async () => {
    await renderSaveSheet();
    await fillField('What did they say?', 'a'.repeat(1001));
    await dismissSheet();
    expect(await screen.findByText('Use 1,000 characters or fewer.')).toBeOnTheScreen();
    expect(screen.getByLabelText('What did they say?')).toHaveDisplayValue('a'.repeat(1001));
  });

  test('finds one person among hundreds', async () => {
    const { account, getSavedItems } = await renderSaveSheet();
    const friends = Array.from({ length: 300 }, (_, index) =>
      createPerson(randomUUID(), `Friend ${index}`),
    );
    await act(async () => account.applyEdits(friends));
    await pressButton('Find a person');
    await fillField('Their name', '287');
    await userEvent.press(screen.getByRole('radio', { name: 'Friend 287' }));
    await pressButton('Done');
    await waitFor(() =>
      expect(getSavedItems()).toMatchObject([{ recommenderId: friends[287]?.id }]),
    );
  });
});

describe('the recommender sheet', () => {
  async function renderItemDetail() {
    const environment = await renderWithCatalog([
      { title: 'Dune', recommenderId: SAM_ID, reason: 'Big' },
    ]);
    await pressButton(/^Dune/);
    return environment;
  }

  test('edits a reason', async () => {
    const { getSavedItems } = await renderItemDetail();
    await pressButton(/^Edit recommendation from Sam/);
    await fillField('What did they say?', 'Huge');
    await pressButton('Save');
    await waitFor(() =>
      expect(getSavedItems()).toMatchObject([{ recommenderId: SAM_ID, reason: 'Huge' }]),
    );
  });

  test('removes a recommender', async () => {
    const { getSavedItems } = await renderItemDetail();
    await pressButton(/^Edit recommendation from Sam/);
    await pressButton('Remove recommender');
    await waitFor(() =>
      expect(getSavedItems()).toMatchObject([{ recommenderId: null, reason: null }]),
    );
  });

  test('explains an empty submission', async () => {
    await renderItemDetail();
    await pressButton('Add another');
    await pressButton('Add recommender');
    expect(await screen.findByText('Choose a person or write what they said.')).toBeOnTheScreen();
  });
});
