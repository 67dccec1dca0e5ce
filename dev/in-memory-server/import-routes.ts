import type { ImportCorrections, ImportJob } from '@/api/imports';
import { createId } from '@/lib/create-id';

import { HttpError } from './router';
import type { InMemoryServer, PrivateRequest } from './server';
import type { ServerAccount } from './server-account';

const jobsByAccount = new WeakMap<ServerAccount, ImportJob[]>();

/** Returns the account's mutable jobs, newest first. A test advances a job by editing it. */
export function getImportJobs(account: ServerAccount): ImportJob[] {
  const jobs = jobsByAccount.get(account) ?? [];
  jobsByAccount.set(account, jobs);
  return jobs;
}

/** Adds a job. No file is parsed here, so the preview is that of a fixed two-row table. */
export function addImportJob(account: ServerAccount, fields: Partial<ImportJob> = {}): ImportJob {
  const details = { creator: null, year: null, recommender: null, artworkUrl: null };
  const job: ImportJob = {
    id: createId(),
    fileName: 'list.csv',
    source: 'csv',
    state: 'parsing',
    total: 2,
    added: 0,
    skipped: 0,
    failed: 0,
    isUndone: false,
    createdAt: new Date().toISOString(),
    corrections: {
      source: null,
      defaultCategory: null,
      mapping: {},
      dateOrder: null,
      isFinished: null,
    },
    preview: {
      columns: ['Name', 'Who'],
      mapping: { title: 'Name' },
      defaultCategory: 'movie',
      dateOrder: null,
      isFinished: null,
      rows: [
        { ...details, number: 2, title: 'Heat', category: 'movie', isDone: true },
        { ...details, number: 3, title: 'Alien', category: 'movie', isDone: false },
      ],
      invalidRowCount: 0,
      premiumRecordCount: 0,
    },
    summary: null,
    ...fields,
  };
  getImportJobs(account).unshift(job);
  return job;
}

function getJob({ account, params }: PrivateRequest): ImportJob {
  const job = getImportJobs(account).find(({ id }) => id === params.id);
  if (!job) throw new HttpError(404, 'not_found');
  return job;
}

export function addImportRoutes(server: InMemoryServer): void {
  server.addRoute('POST', '/imports', ({ account }) => addImportJob(account));
  server.addRoute('POST', '/imports/backup', ({ account }) =>
    addImportJob(account, { source: 'sayso' }),
  );
  server.addRoute('GET', '/imports', ({ account }) => ({
    imports: getImportJobs(account).filter(({ state }) => state !== 'parsing'),
  }));
  server.addRoute('GET', '/imports/{id}', getJob);
  server.addRoute<ImportCorrections>('PATCH', '/imports/{id}', (request) => {
    const job = getJob(request);
    return Object.assign(job, { corrections: { ...job.corrections, ...request.body } });
  });
  server.addRoute('POST', '/imports/{id}/start', (request) =>
    Object.assign(getJob(request), { state: 'running' }),
  );
  server.addRoute('POST', '/imports/{id}/undo', (request) =>
    Object.assign(getJob(request), { isUndone: true }),
  );
}
