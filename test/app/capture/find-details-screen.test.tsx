import { screen, userEvent, waitFor } from '@testing-library/react-native';

import { toNewItem } from '@/domain/capture/catalog-match';
import { DUNE_2021 } from '@test/support/catalog-entries';
import { pressButton, setOnline } from '@test/support/render-app';
import { fillField, renderWithCatalog } from '@test/support/render-quick-add';

test('the user can keep a typed title', async () => {
  const { getSavedItems } = await renderWithCatalog([{ title: 'That sand movie' }]);
  await pressButton(/^That sand movie/);
  await pressButton(/^Find details/);
  await fillField('Search by title', 'dune');
  await pressButton(/^Use Dune, Movie · 2021/);
  await userEvent.press(await screen.findByRole('radio', { name: /^That sand movie/ }));
  await waitFor(() =>
    expect(getSavedItems()).toMatchObject([{ title: 'That sand movie', externalId: DUNE_2021.id }]),
  );
});

test('a match can be removed', async () => {
  const { getSavedItems } = await renderWithCatalog([toNewItem(DUNE_2021)]);
  await pressButton(/^Dune/);
  await pressButton('Wrong match?');
  await pressButton(/Remove the match/);
  await waitFor(() =>
    expect(getSavedItems()).toMatchObject([{ title: 'Dune', externalId: null, creator: null }]),
  );
});

test('says that it needs a connection', async () => {
  const environment = await renderWithCatalog([{ title: 'Dune' }]);
  await setOnline(environment, false);
  await pressButton(/^Dune/);
  await pressButton(/^Find details/);
  expect(await screen.findByText(/Finding details needs a connection/)).toBeOnTheScreen();
});
