const MEBIBYTE = 1024 * 1024;
const MAX_FILE_BYTES = 5 * MEBIBYTE;
const MAX_BACKUP_BYTES = 64 * MEBIBYTE;

export interface FileRefusal {
  code: string;
  /** The line of a syntax error. */
  lineNumber?: number;
}

/** A chosen file whose import has not started. It survives a restart of the app. */
export interface ImportDraft {
  id: string;
  fileName: string;
  mimeType: string;
  size: number;
  /** Set once the server has the file. */
  jobId?: string;
  /** Set once the file is known to be unacceptable. */
  refusal?: FileRefusal;
}

type FileFacts = Pick<ImportDraft, 'fileName' | 'size'>;

/** Only Sayso's own export may exceed the ordinary limit. The server verifies that it is one. */
export function needsBackupUpload({ fileName, size }: FileFacts): boolean {
  return size > MAX_FILE_BYTES && size <= MAX_BACKUP_BYTES && /\.json$/i.test(fileName);
}

export function isFileTooLarge(file: FileFacts): boolean {
  return file.size > MAX_FILE_BYTES && !needsBackupUpload(file);
}

/** The key of the stored copy of an account's draft. */
export function getImportFileKey(userId: string): string {
  return `import-${userId}`;
}
