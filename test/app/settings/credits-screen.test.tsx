import { screen } from '@testing-library/react-native';

import { pressButton, pressTab, renderApp, setOnline } from '@test/support/render-app';

const SOURCE = { name: 'TVmaze', license: 'CC BY-SA', url: 'https://www.tvmaze.com' };

async function openSettingsWithSource() {
  const environment = await renderApp();
  environment.server.addRoute('GET', '/catalog/sources', () => ({ sources: [SOURCE] }));
  await pressTab('Settings');
  return environment;
}

it('links each catalog source with its license', async () => {
  await openSettingsWithSource();

  await pressButton('Credits');

  expect(await screen.findByRole('link', { name: 'TVmaze, CC BY-SA' })).toBeOnTheScreen();
});

it('loads the sources on retry after a failure', async () => {
  const environment = await openSettingsWithSource();
  await setOnline(environment, false);
  await pressButton('Credits');
  await screen.findByText('Couldn’t load sources');
  environment.server.isReachable = true;

  await pressButton('Try again');

  expect(await screen.findByText('TVmaze')).toBeOnTheScreen();
});
