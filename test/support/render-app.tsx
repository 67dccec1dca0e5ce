import { act, render, screen, userEvent } from '@testing-library/react-native';

import type { User } from '@/api/account';
import { App } from '@/app/app';
import { SessionStore } from '@/sync/session-store';
import { createFakeServices } from '@dev/fakes/fake-services';
import { createInMemoryServer } from '@dev/in-memory-server';

/** An in-memory server with one account, and fake services that talk to it. */
export function createEnvironment(userFields: Partial<User> = {}) {
  const server = createInMemoryServer();
  const { httpAdapter, createWebSocket } = server;
  return {
    server,
    account: server.createAccount(userFields),
    services: { ...createFakeServices('http://api.test'), httpAdapter, createWebSocket },
  };
}

export type Environment = ReturnType<typeof createEnvironment>;

/** Renders the whole app at Sign-in. */
export async function renderSignedOutApp(environment = createEnvironment()) {
  await render(<App services={environment.services} />);
  await screen.findByLabelText('Email address');
  return environment;
}

/** Renders the whole app at Library, signed in as `environment.account`. */
export async function renderApp(environment = createEnvironment()) {
  const { server, account, services } = environment;
  await new SessionStore(services).signIn(server.createSession(account));
  await render(<App services={services} />);
  await screen.findByRole('tab', { name: 'Library' });
  return environment;
}

/** Disconnects or reconnects both the device and the server. */
export async function setOnline({ server, services }: Environment, isOnline: boolean) {
  server.isReachable = isOnline;
  await act(async () => services.network.setOnline(isOnline));
}

export async function pressButton(name: string | RegExp) {
  await userEvent.press(await screen.findByRole('button', { name }));
}

export async function pressTab(name: string | RegExp) {
  await userEvent.press(await screen.findByRole('tab', { name }));
}
