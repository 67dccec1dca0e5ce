import { render, screen } from '@testing-library/react-native';

import { App } from '@/app/app';
import { createEnvironment, pressButton } from '@test/support/render-app';

const renderError = new Error('Render failed');

/** Renders Sign-in with a component that throws until the returned mock is reset. */
async function renderFailingApp() {
  const { services } = createEnvironment();
  const FailingButton = jest.fn().mockImplementation(() => {
    throw renderError;
  });
  Object.assign(services.appleSignIn, { isSupported: true, Button: FailingButton });
  const reportError = jest.spyOn(services.crashReporter, 'reportError');
  await render(<App services={services} />);
  await screen.findByText('Something went wrong');
  return { FailingButton, reportError };
}

// React logs every error that a boundary catches.
beforeEach(() => jest.spyOn(console, 'error').mockImplementation(() => {}));
afterEach(() => jest.mocked(console.error).mockRestore());

it('reports a render error', async () => {
  const { reportError } = await renderFailingApp();

  expect(reportError).toHaveBeenCalledWith(renderError);
});

it('offers a way back to the app', async () => {
  const { FailingButton } = await renderFailingApp();
  FailingButton.mockReset();

  await pressButton('Back to Sayso');

  expect(await screen.findByLabelText('Email address')).toBeOnTheScreen();
});
