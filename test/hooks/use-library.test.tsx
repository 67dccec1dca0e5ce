import { act, render, waitFor } from '@testing-library/react-native';

import { AccountProvider } from '@/contexts/account-context';
import { ServicesProvider } from '@/contexts/services-context';
import { SessionProvider } from '@/contexts/session-context';
import { updateRecord } from '@/domain/edits';
import { createItem } from '@/domain/items';
import { createEmptyLibrary } from '@/domain/library';
import type { Item } from '@/domain/records';
import { useItem, useRecommenders, useSeasons } from '@/hooks/use-library';
import { SessionStore } from '@/sync/session-store';
import { createEnvironment } from '@test/support/render-app';

const onRender = jest.fn<void, [string]>();

function Details({ item }: { item: Item }) {
  useSeasons(item.id);
  useRecommenders(item);
  onRender(item.id);
  return null;
}

function Row({ itemId }: { itemId: string }) {
  const item = useItem(itemId);
  return item ? <Details item={item} /> : null;
}

test('a check-off renders only the row of its item', async () => {
  const { server, account, services } = createEnvironment();
  const library = createEmptyLibrary(account.user.id);
  const itemIds = ['aa00', 'bb00', 'cc00'];
  account.applyEdits(
    itemIds.flatMap((id) =>
      createItem(library, { id, category: 'book', title: id, reason: 'Why' }),
    ),
  );
  await new SessionStore(services).signIn(server.createSession(account));
  await render(
    <ServicesProvider services={services}>
      <SessionProvider>
        <AccountProvider>
          {itemIds.map((itemId) => (
            <Row key={itemId} itemId={itemId} />
          ))}
        </AccountProvider>
      </SessionProvider>
    </ServicesProvider>,
  );
  await waitFor(() => expect(onRender).toHaveBeenCalledWith('cc00'));
  onRender.mockClear();

  await act(async () => account.applyEdits([updateRecord('item', 'bb00', { status: 'done' })]));
  await waitFor(() => expect(onRender.mock.calls).toEqual([['bb00']]));
});
