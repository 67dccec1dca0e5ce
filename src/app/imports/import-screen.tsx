import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { ScreenProps } from '@/app/navigation/routes';
import { BackButton } from '@/components/common/back-button';
import { Screen } from '@/components/common/screen';
import { ScreenHeader } from '@/components/common/screen-header';
import { ImportJobView } from '@/components/imports/import-job-view';
import { ImportStart } from '@/components/imports/import-start';
import { UploadStatus } from '@/components/imports/upload-status';
import { useImportDraft } from '@/hooks/imports/use-import-draft';
import { useDiscardGuard } from '@/hooks/use-discard-guard';

export function ImportScreen({ route }: ScreenProps<'Import'>) {
  const { t } = useTranslation('imports');
  const navigation = useNavigation();
  const { draft, hasSelectionFailed, pickFile, submitNotes, discardDraft } = useImportDraft();
  // Null while the paste field is closed. It outlives the preview, so "Change" returns to it.
  const [notes, setNotes] = useState<string | null>(null);
  useDiscardGuard(Boolean(notes?.trim()) && (!draft || Boolean(draft.refusal)));

  const jobId = route.params?.jobId ?? draft?.jobId;
  const showJob = (id: string | undefined) => navigation.setParams({ jobId: id });

  function keepStartedJob(id: string): void {
    showJob(id);
    setNotes(null);
    discardDraft();
  }

  function restartImport(): void {
    showJob(undefined);
    if (draft?.jobId === jobId) discardDraft();
  }

  return (
    <Screen>
      <ScreenHeader title={t('title')} left={<BackButton />} />
      {jobId ? (
        <ImportJobView
          key={jobId}
          jobId={jobId}
          onStarted={keepStartedJob}
          onRestart={restartImport}
        />
      ) : draft ? (
        <UploadStatus draft={draft} onDiscard={discardDraft} />
      ) : (
        <ImportStart
          notes={notes}
          hasSelectionFailed={hasSelectionFailed}
          onNotesChange={setNotes}
          onNotesSubmit={submitNotes}
          onPickFile={pickFile}
          onOpenJob={showJob}
        />
      )}
    </Screen>
  );
}
