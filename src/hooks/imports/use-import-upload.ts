import { useQuery, useQueryClient } from '@tanstack/react-query';

import { getFileRefusal, uploadImportFile } from '@/api/imports';
import { queryKeys } from '@/api/query-keys';
import { useAccount } from '@/contexts/account-context';
import { useServices } from '@/contexts/services-context';
import { useApi } from '@/contexts/session-context';
import { getImportFileKey, needsBackupUpload, type ImportDraft } from '@/domain/import-draft';
import { usePreference } from '@/hooks/use-preference';

const RETRY_INTERVAL_MS = 30_000;

type UploadResult = Pick<ImportDraft, 'jobId' | 'refusal'>;

/**
 * Uploads the draft until the server accepts or refuses it. As a query it is shared between
 * callers and repeated on reconnect, on foreground and at an interval.
 */
export function useImportUpload() {
  const api = useApi();
  const { files } = useServices();
  const { preferences, store } = useAccount();
  const queryClient = useQueryClient();
  const [draft] = usePreference('importDraft');
  const fileKey = getImportFileKey(store.getLibrary().ownerId);

  async function uploadDraft(pending: ImportDraft, signal: AbortSignal): Promise<UploadResult> {
    const storedFile = await files.getStoredFile(fileKey);
    if (!storedFile) return { refusal: { code: 'file_missing' } };
    const formData = new FormData();
    const file = { ...storedFile, name: pending.fileName, mimeType: pending.mimeType };
    await files.appendToFormData(formData, 'file', file);
    try {
      const isBackup = needsBackupUpload(pending);
      const job = await uploadImportFile(api, formData, { isBackup, signal });
      queryClient.setQueryData(queryKeys.importJob(job.id), job);
      return { jobId: job.id };
    } catch (error) {
      const refusal = getFileRefusal(error);
      if (!refusal) throw error;
      return { refusal };
    }
  }

  return useQuery({
    queryKey: queryKeys.importUpload(draft?.id),
    enabled: draft !== null && !draft.jobId && !draft.refusal,
    refetchInterval: RETRY_INTERVAL_MS,
    async queryFn({ signal }) {
      const result = draft ? await uploadDraft(draft, signal) : {};
      if (draft && preferences.getState().importDraft?.id === draft.id) {
        preferences.setState({ importDraft: { ...draft, ...result } });
        await files.deleteStoredFile(fileKey);
      }
      return result;
    },
  });
}
