import type { ChildProcess, SpawnOptions } from 'node:child_process';
import { mkdtempSync, openSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { expect } from '@playwright/test';

import { findFreePort } from './local-server';
import { startDevCommand, stopProcesses, waitForSuccess } from '../../../scripts/lib/processes';

const DEFAULT_DATABASE_URL = 'postgresql://postgres@localhost:5432';
const LOG_PATH = 'test-results/server.log';
const STARTUP_TIMEOUT_MS = 120_000;

async function waitUntilHealthy(apiUrl: string): Promise<void> {
  await expect(async () => {
    expect((await fetch(`${apiUrl}/api/v1/health`)).status).toBe(200);
  }, `The API did not start; see ${LOG_PATH}`).toPass({
    intervals: [250],
    timeout: STARTUP_TIMEOUT_MS,
  });
}

/** The real API and worker, on a database and media directory of their own. */
export class Backend {
  private readonly children: ChildProcess[] = [];
  private readonly mediaDirectory = mkdtempSync(path.join(tmpdir(), 'sayso-e2e-'));
  private readonly env: NodeJS.ProcessEnv;

  constructor() {
    const databaseUrl = new URL(process.env.DATABASE_URL ?? DEFAULT_DATABASE_URL);
    databaseUrl.pathname = `sayso_e2e_${process.pid}`;
    this.env = {
      ...process.env,
      DATABASE_URL: databaseUrl.href,
      SAYSO_MEDIA_DIRECTORY: this.mediaDirectory,
    };
  }

  /** Starts `instanceCount` API processes and as many workers, and returns the API origins. */
  async start(instanceCount: number): Promise<string[]> {
    await this.runCommand(['prepare', '--catalog', path.join(__dirname, 'catalog.jsonl')]);

    const log = openSync(LOG_PATH, 'w');
    const options: SpawnOptions = { env: this.env, stdio: ['ignore', log, log] };
    const ports = await Promise.all(Array.from({ length: instanceCount }, findFreePort));
    for (const port of ports) {
      this.children.push(
        startDevCommand(['api', '--host', '127.0.0.1', '--port', String(port)], options),
        startDevCommand(['worker'], options),
      );
    }
    const apiUrls = ports.map((port) => `http://127.0.0.1:${port}`);
    await Promise.all(apiUrls.map(waitUntilHealthy));
    return apiUrls;
  }

  async stop(): Promise<void> {
    await stopProcesses(this.children);
    await this.runCommand(['drop']);
    rmSync(this.mediaDirectory, { recursive: true });
  }

  private runCommand(args: string[]): Promise<void> {
    return waitForSuccess(startDevCommand(args, { env: this.env }));
  }
}
