import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';

import {
  correctImport,
  fetchImport,
  fetchImports,
  startImport,
  undoImport,
  type ImportCorrections,
  type ImportJob,
} from '@/api/imports';
import { queryKeys } from '@/api/query-keys';
import { useApi } from '@/contexts/session-context';
import { useLiveHint } from '@/hooks/sync/use-live-hint';
import { useSyncNow } from '@/hooks/sync/use-sync-status';

// Live hints report progress sooner. Polling covers a lost hint.
const POLL_INTERVAL_MS = 2000;

export function useImportJob(jobId: string) {
  const api = useApi();
  const query = useQuery({
    queryKey: queryKeys.importJob(jobId),
    queryFn: () => fetchImport(api, jobId),
    refetchInterval: ({ state }) => state.data?.state === 'running' && POLL_INTERVAL_MS,
  });
  useLiveHint('import', () => void query.refetch());
  return query;
}

export function useRecentImports() {
  const api = useApi();
  const query = useQuery({
    queryKey: queryKeys.imports(),
    queryFn: () => fetchImports(api),
    refetchInterval: ({ state }) =>
      Boolean(state.data?.some((job) => job.state === 'running')) && POLL_INTERVAL_MS,
  });
  useLiveHint('import', () => void query.refetch());
  return query;
}

/** A mutation whose response replaces the cached job. */
function useJobMutation<Input = void>(jobId: string, send: (input: Input) => Promise<ImportJob>) {
  const queryClient = useQueryClient();
  const queryKey = queryKeys.importJob(jobId);
  return useMutation({
    mutationFn: send,
    async onSuccess(job) {
      // A fetch that began earlier would overwrite the response with an older state.
      await queryClient.cancelQueries({ queryKey });
      queryClient.setQueryData(queryKey, job);
      if (job.state === 'running') void queryClient.invalidateQueries({ queryKey });
    },
  });
}

export function useCorrectImport(jobId: string) {
  const api = useApi();
  return useJobMutation(jobId, (corrections: ImportCorrections) =>
    correctImport(api, jobId, corrections),
  );
}

export function useStartImport(jobId: string) {
  const api = useApi();
  const syncNow = useSyncNow();
  return useJobMutation(jobId, async () => {
    // The server can only skip duplicates of the items that it has received.
    await syncNow();
    return startImport(api, jobId);
  });
}

export function useUndoImport(jobId: string) {
  const api = useApi();
  const syncNow = useSyncNow();
  return useJobMutation(jobId, async () => {
    // The server keeps the edited items, so it must have the queued edits first.
    await syncNow();
    const job = await undoImport(api, jobId);
    await syncNow();
    return job;
  });
}
