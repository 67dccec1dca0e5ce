import FileText from 'lucide-react-native/icons/file-text';
import Hourglass from 'lucide-react-native/icons/hourglass';
import { useTranslation } from 'react-i18next';

import type { ImportStatus } from '@/api/imports';
import { SettingsSection } from '@/components/settings/settings-section';
import { ListRow } from '@/components/ui/list-row';
import { RowGroup } from '@/components/ui/row-group';
import { useRecentImports } from '@/hooks/imports/use-import-job';
import { formatTimeAgo, joinMetadata } from '@/lib/format';

export function RecentImports({ onOpenJob }: { onOpenJob: (jobId: string) => void }) {
  const { t } = useTranslation('imports');
  const jobs = useRecentImports().data;
  if (!jobs?.length) return null;

  function describeJob({ state, isUndone, added, createdAt }: ImportStatus): string {
    if (state === 'running') return t('recent.running');
    return joinMetadata([
      isUndone ? t('recent.undone') : t('recent.added', { count: added }),
      formatTimeAgo(createdAt),
    ]);
  }

  return (
    <SettingsSection title={t('recent.title')}>
      <RowGroup>
        {jobs.map((job) => (
          <ListRow
            key={job.id}
            icon={job.state === 'running' ? Hourglass : FileText}
            title={t(`sources.${job.source}`)}
            subtitle={describeJob(job)}
            onPress={() => onOpenJob(job.id)}
          />
        ))}
      </RowGroup>
    </SettingsSection>
  );
}
