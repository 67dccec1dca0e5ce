import { act, screen, userEvent, waitFor } from '@testing-library/react-native';

import type { ImportJob, ImportSummary } from '@/api/imports';
import { createItem } from '@/domain/items';
import { createEmptyLibrary } from '@/domain/library';
import { createId } from '@/lib/create-id';
import { addImportJob, getImportJobs } from '@dev/in-memory-server/import-routes';
import { HttpError } from '@dev/in-memory-server/router';
import {
  createEnvironment,
  pressButton,
  pressTab,
  renderApp,
  setOnline,
  type Environment,
} from '@test/support/render-app';

const MEBIBYTE = 1024 * 1024;

async function openImport(environment = createEnvironment()) {
  await renderApp(environment);
  await pressTab('Settings');
  await pressButton(/^Import, /);
  await screen.findByText('Bring your lists with you');
  return environment;
}

async function chooseFile({ services }: Environment, name = 'list.csv', size = 100) {
  services.files.pickedFile = { uri: `memory:///${name}`, name, mimeType: 'text/csv', size };
  await pressButton('Choose a file');
}

async function updateJob({ account }: Environment, fields: Partial<ImportJob>) {
  Object.assign(getImportJobs(account)[0] ?? {}, fields);
  await act(async () => account.hints.emit('import'));
}

function buildEndedJob(summary: Partial<ImportSummary> = {}): Partial<ImportJob> {
  const empty = { failedRows: [], adjustedRows: [], unmatchedItemIds: [], omittedRecordCount: 0 };
  return { state: 'done', added: 1, failed: 1, summary: { ...empty, ...summary } };
}

async function openEndedJob(summary?: Partial<ImportSummary>, environment = createEnvironment()) {
  addImportJob(environment.account, buildEndedJob(summary));
  await openImport(environment);
  await pressButton(/^Spreadsheet, 1 added/);
  return environment;
}

function listRequests({ server }: Environment, method: string) {
  return server.requests.filter(
    (request) => request.method === method && request.path.startsWith('/imports'),
  );
}

async function chooseOption(row: string, option: string) {
  await pressButton(row);
  await userEvent.press(await screen.findByRole('radio', { name: option }));
}

describe('choosing a list', () => {
  it('previews a file and deletes the stored copy', async () => {
    const environment = await openImport();

    await chooseFile(environment);

    expect(await screen.findByText('Spreadsheet · 2 rows')).toBeOnTheScreen();
    expect(screen.getByLabelText('Heat, Movie, Watched')).toBeOnTheScreen();
    expect(environment.services.files.storedFiles.size).toBe(0);
  });

  it('returns to the pasted text when the preview is changed', async () => {
    await openImport();
    await pressButton('Paste notes');
    await userEvent.paste(screen.getByLabelText('Your notes'), 'Heat');
    await pressButton('Preview');

    await pressButton('Change');

    expect(await screen.findByLabelText('Your notes')).toHaveDisplayValue('Heat');
  });

  it('refuses an oversized file without uploading it', async () => {
    const environment = await openImport();

    await chooseFile(environment, 'list.csv', 6 * MEBIBYTE);

    expect(await screen.findByText(/over the limit of 5 MB/)).toBeOnTheScreen();
    expect(listRequests(environment, 'POST')).toEqual([]);
  });

  it('sends a large JSON file to the backup route', async () => {
    const environment = await openImport();

    await chooseFile(environment, 'sayso.json', 6 * MEBIBYTE);

    expect(await screen.findByText('Sayso backup · 2 rows')).toBeOnTheScreen();
  });

  it('names the cause and line of a refusal', async () => {
    const environment = await openImport();
    const message = 'A quotation mark on line 12 is not closed.';
    environment.server.failRoute(
      'POST',
      '/imports',
      new HttpError(422, 'malformed_csv', { message }),
    );

    await chooseFile(environment);

    expect(await screen.findByText(/never closed.*Look at line 12\./)).toBeOnTheScreen();
  });

  it('uploads on reconnect after the user has left the screen', async () => {
    const environment = await openImport();
    await setOnline(environment, false);
    await chooseFile(environment);
    await screen.findByText('Waiting to upload');
    await pressButton('Back');

    await setOnline(environment, true);
    await pressButton('Open');

    expect(await screen.findByRole('button', { name: 'Import 2 rows' })).toBeOnTheScreen();
  });
});

describe('the preview', () => {
  it('keeps earlier column choices when another is made', async () => {
    const environment = await openImport();
    await chooseFile(environment);

    await chooseOption('Recommended by, Not imported', 'Who');
    await chooseOption('Note, Not imported', 'Name');

    await waitFor(() =>
      expect(listRequests(environment, 'PATCH').at(-1)?.body).toEqual({
        mapping: { recommender: 'Who', note: 'Name' },
      }),
    );
  });

  it('explains a source that does not fit', async () => {
    const environment = await openImport();
    environment.server.failRoute('PATCH', '/imports/{id}', new HttpError(422, 'source_mismatch'));
    await chooseFile(environment);

    await chooseOption('Source, Spreadsheet', 'Goodreads');

    expect(await screen.findByText(/doesn’t look like it came from there/)).toBeOnTheScreen();
  });

  it('offers to start over once it has expired', async () => {
    const environment = await openImport();
    await chooseFile(environment);
    await screen.findByText('Heat');
    getImportJobs(environment.account).pop();

    await act(async () => environment.account.hints.emit('import'));
    await pressButton('Start over');

    expect(await screen.findByRole('button', { name: 'Choose a file' })).toBeOnTheScreen();
  });
});

describe('a running import', () => {
  it('follows progress hints', async () => {
    const environment = await openImport();
    await chooseFile(environment);
    await pressButton('Import 2 rows');
    await screen.findByText('0 of 2 rows');

    await updateJob(environment, { added: 1 });

    expect(await screen.findByRole('progressbar', { value: { now: 50 } })).toBeOnTheScreen();
  });

  it('is found again after leaving the screen', async () => {
    const environment = await openImport();
    await chooseFile(environment);
    await pressButton('Import 2 rows');
    await screen.findByText('0 of 2 rows');

    await pressButton('Back');
    await pressButton(/^Import, /);
    await pressButton('Spreadsheet, Importing now');

    expect(await screen.findByRole('progressbar')).toBeOnTheScreen();
  });
});

describe('the summary', () => {
  it('lists each failed row with its reason', async () => {
    await openEndedJob({
      failedRows: [{ number: 3, title: 'Bufalina', reason: 'premium_required' }],
    });

    expect(await screen.findByText('Row 3 · Bufalina')).toBeOnTheScreen();
    expect(screen.getByText('Places need Premium.')).toBeOnTheScreen();
  });

  it('undoes the import after a confirmation', async () => {
    await openEndedJob();

    await pressButton('Undo import');
    await pressButton('Remove what it added');

    expect(await screen.findByText('Import undone')).toBeOnTheScreen();
  });

  it('syncs before it undoes, so that the server knows which items were edited', async () => {
    const { server } = await openEndedJob();
    await pressButton('Undo import');
    const requestCount = server.requests.length;

    await pressButton('Remove what it added');
    await screen.findByText('Import undone');

    expect(server.requests[requestCount]?.path).toMatch(/^\/sync\//);
  });

  it('offers only items that are still unmatched for review', async () => {
    const environment = createEnvironment();
    const library = createEmptyLibrary(environment.account.user.id);
    const typed = { id: createId(), category: 'movie', title: 'Heet' } as const;
    const matched = { ...typed, id: createId(), title: 'Alien', externalId: createId() };
    environment.account.applyEdits([typed, matched].flatMap((item) => createItem(library, item)));
    await openEndedJob({ unmatchedItemIds: [typed.id, matched.id] }, environment);

    await pressButton(/^Review 1 title/);

    expect(await screen.findByRole('button', { name: 'Find details for Heet' })).toBeOnTheScreen();
  });
});
