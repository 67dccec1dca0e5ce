/** Prepares the development database, then runs the API, the worker and Expo until one exits. */
import { spawn } from 'node:child_process';

import { startDevCommand, stopProcesses, waitForExit } from './lib/processes';

const apiPort = process.env.API_PORT ?? '8000';
const appPort = process.env.APP_PORT ?? '8081';

async function runDevelopmentServers(): Promise<number> {
  // On failure this command prints the cause, such as an unreachable PostgreSQL or Redis.
  if ((await waitForExit(startDevCommand(['prepare']))) !== 0) return 1;

  console.log(`App: http://localhost:${appPort}   API: http://localhost:${apiPort}`);
  console.log('Sign in as demo@sayso.test, or any address at sayso.test, with the code 000000.');

  const children = [
    // Listens on every interface so that a phone on the same network can connect.
    startDevCommand(['api', '--host', '0.0.0.0', '--port', apiPort]),
    startDevCommand(['worker']),
    spawn('expo', ['start', 'dev', '--port', appPort, ...process.argv.slice(2)], {
      stdio: 'inherit',
      env: { ...process.env, EXPO_PUBLIC_API_PORT: apiPort },
    }),
  ];
  const interruption = new Promise<number>((resolve) => {
    for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP']) process.on(signal, () => resolve(0));
  });

  const exitCode = await Promise.race([interruption, ...children.map(waitForExit)]);
  await stopProcesses(children);
  return exitCode ?? 1;
}

void runDevelopmentServers().then((exitCode) => process.exit(exitCode));
