import { spawn } from 'node:child_process';
import { mkdirSync } from 'node:fs';

import sirv from 'sirv';

import { Backend } from './backend';
import { startLocalServer } from './local-server';
import { waitForSuccess } from '../../../scripts/lib/processes';

// Relative to dev/, the project root of the export.
const EXPORT_DIRECTORY = 'dist';

async function exportApp(): Promise<void> {
  const args = ['expo', 'export', '--platform', 'web', '--output-dir', EXPORT_DIRECTORY, 'dev'];
  await waitForSuccess(spawn('npx', args, { stdio: ['ignore', 'ignore', 'inherit'] }));
}

/** Starts the backend and serves the app. Test workers read the addresses from the environment. */
export default async function setUpServers(): Promise<() => Promise<void>> {
  mkdirSync('test-results', { recursive: true });
  const appServer = await startLocalServer(
    sirv(`dev/${EXPORT_DIRECTORY}`, { dev: true, single: true }),
  );
  const backend = new Backend();
  async function stopServers() {
    await appServer.stop();
    await backend.stop();
  }

  try {
    if (!process.env.E2E_APP_URL) await exportApp();
    process.env.E2E_APP_URL ??= appServer.url;
    process.env.E2E_API_URLS = (await backend.start(Number(process.env.E2E_INSTANCES ?? 1))).join();
  } catch (error) {
    await stopServers();
    throw error;
  }
  return stopServers;
}
