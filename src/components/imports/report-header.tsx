import { useNavigation } from '@react-navigation/native';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import FileUp from 'lucide-react-native/icons/file-up';
import Search from 'lucide-react-native/icons/search';
import Undo2 from 'lucide-react-native/icons/undo-2';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { ImportJob, ImportSummary } from '@/api/imports';
import { ErrorText } from '@/components/common/error-text';
import { ImportCounts } from '@/components/imports/import-counts';
import { Notice } from '@/components/sharing/notice';
import { ListRow } from '@/components/ui/list-row';
import { RowGroup } from '@/components/ui/row-group';
import { Text } from '@/components/ui/text';
import { useUndoImport } from '@/hooks/imports/use-import-job';
import { useUnmatchedItemIds } from '@/hooks/imports/use-unmatched-item-ids';
import { useConfirm } from '@/hooks/use-confirm';
import { useErrorMessage } from '@/hooks/use-error-message';

interface ReportHeaderProps {
  job: ImportJob;
  summary: ImportSummary;
  onRestart: () => void;
}

export function ReportHeader({ job, summary, onRestart }: ReportHeaderProps) {
  const { t } = useTranslation('imports');
  const navigation = useNavigation();
  const confirm = useConfirm();
  const getErrorMessage = useErrorMessage();
  const undo = useUndoImport(job.id);
  const unmatchedCount = useUnmatchedItemIds(job).length;
  const outcome = job.state === 'error' ? 'stopped' : job.added > 0 ? 'added' : 'unchanged';

  async function confirmUndo(): Promise<void> {
    const isConfirmed = await confirm({
      title: t('undo.title'),
      message: t('undo.message', { count: job.added }),
      confirmLabel: t('undo.confirm'),
      destructiveIcon: Undo2,
    });
    if (isConfirmed) undo.mutate();
  }

  return (
    <View className="gap-3">
      <View className="items-center gap-1 py-2">
        <Text role="heading" aria-live="polite" variant="title" className="text-center">
          {t(`report.outcomes.${outcome}`)}
        </Text>
        <Text
          variant="small"
          numberOfLines={2}
          className="max-w-full text-center text-muted-foreground"
        >
          {t('report.source', { count: job.total, fileName: job.fileName })}
        </Text>
      </View>
      <ImportCounts job={job} />
      {job.skipped > 0 && (
        <Text variant="metadata" className="px-1 text-center">
          {t('report.skipped')}
        </Text>
      )}
      {outcome === 'stopped' && <Notice icon={CircleAlert} message={t('report.stopped')} />}
      {summary.omittedRecordCount > 0 && (
        <Notice
          icon={CircleAlert}
          message={t('report.omitted', { count: summary.omittedRecordCount })}
        />
      )}
      <RowGroup>
        {unmatchedCount > 0 && (
          <ListRow
            icon={Search}
            title={t('report.review', { count: unmatchedCount })}
            subtitle={t('report.reviewDetail')}
            onPress={() => navigation.navigate('ImportReview', { jobId: job.id })}
          />
        )}
        <ListRow icon={FileUp} title={t('report.importAnother')} onPress={onRestart} />
        {job.added + job.skipped > 0 && (
          <ListRow
            isDestructive
            icon={Undo2}
            title={t(undo.isPending ? 'undo.pending' : 'undo.action')}
            trailing={null}
            disabled={undo.isPending}
            onPress={() => void confirmUndo()}
          />
        )}
      </RowGroup>
      {undo.error && <ErrorText>{getErrorMessage(undo.error)}</ErrorText>}
    </View>
  );
}
