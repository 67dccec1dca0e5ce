import type { FileRefusal } from '@/domain/import-draft';

import { UPLOAD_TIMEOUT_MS, type ApiClient } from './client';
import { ApiError } from './errors';
import type { components } from './generated/schema';

type Schemas = components['schemas'];

export type ImportJob = Schemas['ImportDetails'];
export type ImportStatus = Schemas['ImportStatus'];
export type ImportSummary = Schemas['ImportSummary'];
export type ImportCorrections = Partial<ImportJob['corrections']>;
export type ImportSource = ImportJob['source'];
export type PreviewRow = Schemas['PreviewRow'];
export type ReportedRow = Schemas['FailedRow'] | Schemas['AdjustedRow'];

const BACKUP_TIMEOUT_MS = 10 * UPLOAD_TIMEOUT_MS;

/** `formData` holds the file in the field `file`. */
export async function uploadImportFile(
  api: ApiClient,
  formData: FormData,
  { isBackup, signal }: { isBackup: boolean; signal: AbortSignal },
): Promise<ImportJob> {
  const response = await api.post<ImportJob>(isBackup ? '/imports/backup' : '/imports', formData, {
    headers: { 'Content-Type': 'multipart/form-data' },
    signal,
    timeout: isBackup ? BACKUP_TIMEOUT_MS : UPLOAD_TIMEOUT_MS,
  });
  return response.data;
}

export async function fetchImports(api: ApiClient): Promise<ImportStatus[]> {
  return (await api.get<Schemas['ImportList']>('/imports')).data.imports;
}

export async function fetchImport(api: ApiClient, jobId: string): Promise<ImportJob> {
  return (await api.get<ImportJob>(`/imports/${jobId}`)).data;
}

export async function correctImport(
  api: ApiClient,
  jobId: string,
  corrections: ImportCorrections,
): Promise<ImportJob> {
  return (await api.patch<ImportJob>(`/imports/${jobId}`, corrections)).data;
}

export async function startImport(api: ApiClient, jobId: string): Promise<ImportJob> {
  return (await api.post<ImportJob>(`/imports/${jobId}/start`, {})).data;
}

export async function undoImport(api: ApiClient, jobId: string): Promise<ImportJob> {
  const config = { timeout: UPLOAD_TIMEOUT_MS };
  return (await api.post<ImportJob>(`/imports/${jobId}/undo`, undefined, config)).data;
}

/** Returns undefined for a failure that a later attempt with the same file can overcome. */
export function getFileRefusal(error: unknown): FileRefusal | undefined {
  if (!(error instanceof ApiError)) return undefined;
  if (error.status === 413) return { code: 'file_too_large' };
  if (error.status !== 422) return undefined;
  const line = /line (\d+)/.exec(String(error.body.message));
  return { code: error.code, lineNumber: line ? Number(line[1]) : undefined };
}
