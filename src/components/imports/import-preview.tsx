import CircleAlert from 'lucide-react-native/icons/circle-alert';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { getFileRefusal, type ImportCorrections, type ImportJob } from '@/api/imports';
import { ErrorText } from '@/components/common/error-text';
import { ScreenScrollView } from '@/components/common/screen-scroll-view';
import { ColumnMapping } from '@/components/imports/column-mapping';
import { FileCard } from '@/components/imports/file-card';
import { ImportFooter } from '@/components/imports/import-footer';
import { PremiumNotice } from '@/components/imports/premium-notice';
import { PreviewChoices } from '@/components/imports/preview-choices';
import { PreviewRowCard } from '@/components/imports/preview-row-card';
import { SettingsSection } from '@/components/settings/settings-section';
import { Notice } from '@/components/sharing/notice';
import { Button } from '@/components/ui/button';
import { useCorrectImport, useStartImport } from '@/hooks/imports/use-import-job';
import { useRefusalMessage } from '@/hooks/imports/use-refusal-message';
import { useErrorMessage } from '@/hooks/use-error-message';
import { joinMetadata } from '@/lib/format';

interface ImportPreviewProps {
  job: ImportJob;
  onChangeFile: () => void;
}

export function ImportPreview({ job, onChangeFile }: ImportPreviewProps) {
  const { t } = useTranslation('imports');
  const getErrorMessage = useErrorMessage();
  const getRefusalMessage = useRefusalMessage();
  const correction = useCorrectImport(job.id);
  const start = useStartImport(job.id);
  const { preview, total, source } = job;

  const isBusy = correction.isPending || start.isPending;
  // A backup without items can still hold people, goals and lists.
  const isImportable = source === 'sayso' || total > preview.invalidRowCount;
  const error = start.error ?? correction.error;
  const refusal = getFileRefusal(error);

  function correctPreview(corrections: ImportCorrections): void {
    start.reset();
    correction.mutate(corrections);
  }

  function describeProblem(): string | undefined {
    if (preview.columns.length > 0 && !preview.mapping.title) return t('preview.noTitleColumn');
    if (!isImportable) return t('preview.nothingFound');
    const count = preview.invalidRowCount;
    return count > 0 ? t('preview.invalidRows', { count }) : undefined;
  }
  const problem = describeProblem();

  return (
    <>
      <ScreenScrollView>
        <FileCard
          fileName={job.fileName}
          detail={joinMetadata([t(`sources.${source}`), t('rowCount', { count: total })])}
          action={{ label: t('preview.change'), onPress: onChangeFile }}
        />
        {problem && <Notice icon={CircleAlert} message={problem} />}
        <PremiumNotice count={preview.premiumRecordCount} />
        {source !== 'sayso' && (
          <PreviewChoices job={job} disabled={isBusy} onCorrect={correctPreview} />
        )}
        {preview.columns.length > 0 && (
          <ColumnMapping job={job} disabled={isBusy} onCorrect={correctPreview} />
        )}
        {preview.rows.length > 0 && (
          <SettingsSection title={t('preview.firstRows')}>
            <View role="list" className="gap-2">
              {preview.rows.map((row) => (
                <PreviewRowCard key={row.number} row={row} />
              ))}
            </View>
          </SettingsSection>
        )}
      </ScreenScrollView>
      <ImportFooter>
        {error && (
          <ErrorText>{refusal ? getRefusalMessage(refusal) : getErrorMessage(error)}</ErrorText>
        )}
        <Button
          size="large"
          label={t('preview.start', { count: total })}
          disabled={!isImportable || correction.isPending}
          isLoading={start.isPending}
          onPress={() => start.mutate()}
        />
      </ImportFooter>
    </>
  );
}
