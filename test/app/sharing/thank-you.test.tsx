import { screen, userEvent, waitFor } from '@testing-library/react-native';

import { pressButton, renderApp, setOnline } from '@test/support/render-app';
import { createSharingEnvironment, type SharingEnvironment } from '@test/support/sharing';

const THANKS_TEXT = 'You were right about Dune. I loved it. Thank you!';

let environment: SharingEnvironment;

beforeEach(() => {
  environment = createSharingEnvironment();
});

async function giveVerdict(connectionUserId: string | null) {
  environment.saveItem({
    title: 'Dune',
    recommenderId: environment.savePerson('Sam', connectionUserId),
  });
  await renderApp(environment);
  await userEvent.press(await screen.findByRole('checkbox', { name: 'Mark watched: Dune' }));
  await userEvent.press(await screen.findByRole('radio', { name: 'Loved it' }));
}

test('a linked connection is thanked in their inbox', async () => {
  const userId = environment.connectTo('Samira');
  await giveVerdict(userId);
  await pressButton('Tell Sam');
  await screen.findByText('Thank-you sent to Sam');
  expect(environment.getSends()).toMatchObject([
    { kind: 'thanks', verdict: 'loved', recipientIds: [userId] },
  ]);
});

test.each([
  ['has no link', null],
  ['is linked to a removed connection', 'removed-user'],
])('a person who %s is thanked through the share sheet', async (_, connectionUserId) => {
  await giveVerdict(connectionUserId);
  await pressButton('Tell Sam');
  await waitFor(() => expect(environment.services.sharing.sharedTexts).toEqual([THANKS_TEXT]));
});

test('a thank-you that cannot be sent offers the share sheet', async () => {
  await giveVerdict(environment.connectTo('Samira'));
  await setOnline(environment, false);
  await pressButton('Tell Sam');
  await pressButton('Share as text');
  expect(environment.services.sharing.sharedTexts).toEqual([THANKS_TEXT]);
});
