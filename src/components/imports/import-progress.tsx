import CloudOff from 'lucide-react-native/icons/cloud-off';
import { useTranslation } from 'react-i18next';

import type { ImportJob } from '@/api/imports';
import { ScreenScrollView } from '@/components/common/screen-scroll-view';
import { FileCard } from '@/components/imports/file-card';
import { ImportCounts } from '@/components/imports/import-counts';
import { Notice } from '@/components/sharing/notice';
import { Card } from '@/components/ui/card';
import { ProgressBar } from '@/components/ui/progress-bar';
import { Text } from '@/components/ui/text';

interface ImportProgressProps {
  job: ImportJob;
  /** True when the last request for the job failed. */
  isStale: boolean;
}

export function ImportProgress({ job, isStale }: ImportProgressProps) {
  const { t } = useTranslation('imports');
  const processed = job.added + job.skipped + job.failed;
  return (
    <ScreenScrollView>
      <FileCard fileName={job.fileName} detail={t(`sources.${job.source}`)} />
      <Card className="gap-3">
        <Text role="heading" variant="section">
          {t('progress.title')}
        </Text>
        <ProgressBar label={t('progress.title')} fraction={processed / Math.max(job.total, 1)} />
        <Text variant="metadata">{t('progress.rows', { processed, count: job.total })}</Text>
      </Card>
      <ImportCounts job={job} />
      {isStale ? (
        <Notice icon={CloudOff} message={t('progress.stale')} />
      ) : (
        <Text variant="small" className="px-4 text-center text-muted-foreground">
          {t('progress.leave')}
        </Text>
      )}
    </ScreenScrollView>
  );
}
