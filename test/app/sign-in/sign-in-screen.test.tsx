import { act, fireEvent, screen } from '@testing-library/react-native';

import { SIGN_IN_CODE } from '@dev/in-memory-server/account-routes';
import { HttpError } from '@dev/in-memory-server/router';
import {
  createEnvironment,
  pressButton,
  renderApp,
  renderSignedOutApp,
  setOnline,
} from '@test/support/render-app';

const APPLE_CREDENTIAL = { identityToken: 'token', authorizationCode: 'code', nonce: 'nonce' };

async function submitEmail(email = 'sam@example.com') {
  await fireEvent.changeText(screen.getByLabelText('Email address'), email);
  await pressButton('Email me a code');
}

async function enterCode(code: string) {
  await fireEvent.changeText(await screen.findByLabelText('6-digit code'), code);
}

const findLibraryTab = () => screen.findByRole('tab', { name: 'Library' });

describe('the email step', () => {
  it.each([
    ['', 'Enter your email address.'],
    ['sam@example', 'Enter an address like name@example.com.'],
  ])('refuses %j beside the field', async (email, message) => {
    await renderSignedOutApp();

    await submitEmail(email);

    expect(await screen.findByText(message)).toBeOnTheScreen();
  });

  it('says when the email could not be sent', async () => {
    const { server } = await renderSignedOutApp();
    server.failRoute('POST', '/auth/codes', new HttpError(503, 'mail_unavailable'));

    await submitEmail();

    expect(await screen.findByText(/We couldn’t send the email/)).toBeOnTheScreen();
  });

  it('keeps the address when the user comes back to it', async () => {
    await renderSignedOutApp();
    await submitEmail('sam@example.com');

    await pressButton('Use another address');

    expect(screen.getByLabelText('Email address')).toHaveDisplayValue('sam@example.com');
  });

  it('says when the session has expired', async () => {
    const { server, account } = await renderApp();

    await act(async () => {
      server.sessions.clear();
      account.hints.emit('library');
    });

    expect(await screen.findByText(/You’ve been signed out/)).toBeOnTheScreen();
  });
});

describe('the code step', () => {
  it('signs in at the sixth digit', async () => {
    await renderSignedOutApp();
    await submitEmail();

    await enterCode(SIGN_IN_CODE);

    expect(await findLibraryTab()).toBeOnTheScreen();
  });

  it.each([
    [400, 'invalid_code', /That code isn’t right/],
    [400, 'code_expired', /That code has expired/],
    [429, 'too_many_attempts', /Too many wrong tries/],
  ])('explains %d %s', async (status, code, message) => {
    const { server } = await renderSignedOutApp();
    server.failRoute('POST', '/auth/sessions', new HttpError(status, code));
    await submitEmail();

    await enterCode('123456');

    expect(await screen.findByText(message)).toBeOnTheScreen();
  });

  it('keeps the code when the server does not answer', async () => {
    const environment = await renderSignedOutApp();
    await submitEmail();
    await setOnline(environment, false);

    await enterCode('123456');

    await screen.findByText(/You’re offline/);
    expect(screen.getByLabelText('6-digit code')).toHaveDisplayValue('123456');
  });

  it('delays a second code', async () => {
    await renderSignedOutApp();

    await submitEmail();

    expect(await screen.findByRole('button', { name: /Send a new code in/ })).toBeDisabled();
  });

  it('sends a new code at once when the first has expired', async () => {
    const { server } = await renderSignedOutApp();
    server.failRoute('POST', '/auth/sessions', new HttpError(400, 'code_expired'));
    await submitEmail();
    await enterCode('123456');

    await pressButton('Send a new code');

    await screen.findByText(/We sent a new code/);
    expect(server.requests.filter(({ path }) => path === '/auth/codes')).toHaveLength(2);
  });
});

describe('Sign in with Apple', () => {
  function renderWithApple() {
    const environment = createEnvironment();
    environment.services.appleSignIn.isSupported = true;
    return renderSignedOutApp(environment);
  }

  it('is absent where the device lacks it', async () => {
    await renderSignedOutApp();

    expect(screen.queryByRole('button', { name: 'Sign in with Apple' })).toBeNull();
  });

  it('signs in with the credential', async () => {
    const { services } = await renderWithApple();
    services.appleSignIn.credential = APPLE_CREDENTIAL;

    await pressButton('Sign in with Apple');

    expect(await findLibraryTab()).toBeOnTheScreen();
  });

  it('sends nothing when the user cancels', async () => {
    const { server } = await renderWithApple();

    await pressButton('Sign in with Apple');

    expect(server.requests).toEqual([]);
  });

  it('says when the server refuses the credential', async () => {
    const { server, services } = await renderWithApple();
    services.appleSignIn.credential = APPLE_CREDENTIAL;
    server.failRoute('POST', '/auth/apple', new HttpError(400, 'invalid_apple_token'));

    await pressButton('Sign in with Apple');

    expect(await screen.findByText(/Signing in with Apple didn’t work/)).toBeOnTheScreen();
  });
});
