import { spawn, type ChildProcess, type SpawnOptions } from 'node:child_process';
import { once } from 'node:events';

/** Starts `poetry run <args>` in server/. Poetry replaces itself with the command. */
function startInServer(args: string[], options: SpawnOptions = {}): ChildProcess {
  return spawn('poetry', ['run', ...args], {
    cwd: 'server',
    stdio: ['ignore', 'inherit', 'inherit'],
    ...options,
  });
}

/** Starts one of the commands in server/dev/__main__.py. */
export function startDevCommand(args: string[], options?: SpawnOptions): ChildProcess {
  return startInServer(['python', '-m', 'dev', ...args], options);
}

/** Resolves to the exit code, which is null when a signal ended the process. */
export async function waitForExit(child: ChildProcess): Promise<number | null> {
  if (child.exitCode === null && child.signalCode === null) await once(child, 'exit');
  return child.exitCode;
}

export async function waitForSuccess(child: ChildProcess): Promise<void> {
  const exitCode = await waitForExit(child);
  if (exitCode !== 0) throw new Error(`"${child.spawnargs.join(' ')}" exited with ${exitCode}`);
}

export async function stopProcesses(children: ChildProcess[]): Promise<void> {
  for (const child of children) child.kill();
  await Promise.all(children.map(waitForExit));
}
