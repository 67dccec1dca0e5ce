import FileX from 'lucide-react-native/icons/file-x';
import { useTranslation } from 'react-i18next';

import { isOfflineError } from '@/api/errors';
import { EmptyState } from '@/components/common/empty-state';
import { ErrorState } from '@/components/common/error-state';
import { ScreenScrollView } from '@/components/common/screen-scroll-view';
import { SkeletonList } from '@/components/common/skeleton-list';
import { FileCard } from '@/components/imports/file-card';
import { Button } from '@/components/ui/button';
import type { ImportDraft } from '@/domain/import-draft';
import { useImportUpload } from '@/hooks/imports/use-import-upload';
import { useRefusalMessage } from '@/hooks/imports/use-refusal-message';

interface UploadStatusProps {
  draft: ImportDraft;
  onDiscard: () => void;
}

/** A chosen file that is uploading, waiting for another attempt, or refused. */
export function UploadStatus({ draft, onDiscard }: UploadStatusProps) {
  const { t } = useTranslation(['imports', 'common']);
  const getRefusalMessage = useRefusalMessage();
  const { error, refetch } = useImportUpload();

  if (draft.refusal) {
    return (
      <ScreenScrollView>
        <FileCard fileName={draft.fileName} detail={t('upload.refused')} />
        <EmptyState
          icon={FileX}
          title={t('upload.refusedTitle')}
          message={getRefusalMessage(draft.refusal)}
        >
          <Button label={t('startOver')} onPress={onDiscard} />
        </EmptyState>
      </ScreenScrollView>
    );
  }

  const isOffline = isOfflineError(error);
  return (
    <ScreenScrollView>
      <FileCard
        fileName={draft.fileName}
        detail={t(error ? 'upload.waiting' : 'upload.reading')}
        action={{ label: t('common:actions.cancel'), onPress: onDiscard }}
      />
      {error ? (
        <ErrorState
          isOffline={isOffline}
          title={isOffline ? t('common:offline') : t('upload.failedTitle')}
          message={t('upload.retryMessage')}
          onRetry={() => void refetch()}
        />
      ) : (
        <SkeletonList />
      )}
    </ScreenScrollView>
  );
}
