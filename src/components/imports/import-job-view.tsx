import { useEffect, useEffectEvent } from 'react';

import { getErrorCode } from '@/api/errors';
import { ImportPreview } from '@/components/imports/import-preview';
import { ImportProgress } from '@/components/imports/import-progress';
import { ImportReport } from '@/components/imports/import-report';
import { JobPlaceholder } from '@/components/imports/job-placeholder';
import { useImportJob } from '@/hooks/imports/use-import-job';
import { useSyncNow } from '@/hooks/sync/use-sync-status';

interface ImportJobViewProps {
  jobId: string;
  /** Called once the job is known to be past its preview. */
  onStarted: (jobId: string) => void;
  onRestart: () => void;
}

export function ImportJobView({ jobId, onStarted, onRestart }: ImportJobViewProps) {
  const { data: job, error, refetch } = useImportJob(jobId);
  const syncNow = useSyncNow();
  const isStarted = job !== undefined && job.state !== 'parsing';
  const hasEnded = Boolean(job?.summary);
  const reportStart = useEffectEvent(onStarted);

  useEffect(() => {
    if (isStarted) reportStart(jobId);
  }, [isStarted, jobId]);

  useEffect(() => {
    if (hasEnded) void syncNow();
  }, [hasEnded, syncNow]);

  if (!job || getErrorCode(error) === 'not_found') {
    return <JobPlaceholder error={error} onRetry={() => void refetch()} onRestart={onRestart} />;
  }
  if (job.summary) return <ImportReport job={job} summary={job.summary} onRestart={onRestart} />;
  if (isStarted) return <ImportProgress job={job} isStale={error !== null} />;
  return <ImportPreview job={job} onChangeFile={onRestart} />;
}
