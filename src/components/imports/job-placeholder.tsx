import Hourglass from 'lucide-react-native/icons/hourglass';
import { useTranslation } from 'react-i18next';

import { getErrorCode, isOfflineError } from '@/api/errors';
import { EmptyState } from '@/components/common/empty-state';
import { ErrorState } from '@/components/common/error-state';
import { ScreenScrollView } from '@/components/common/screen-scroll-view';
import { SkeletonList } from '@/components/common/skeleton-list';
import { Button } from '@/components/ui/button';
import { useErrorMessage } from '@/hooks/use-error-message';

interface JobPlaceholderProps {
  error: Error | null;
  onRetry: () => void;
  onRestart?: () => void;
}

/** Shown for a job that is loading, has expired or could not be loaded. */
export function JobPlaceholder({ error, onRetry, onRestart }: JobPlaceholderProps) {
  const { t } = useTranslation('imports');
  const getErrorMessage = useErrorMessage();
  return (
    <ScreenScrollView>
      {!error ? (
        <SkeletonList />
      ) : getErrorCode(error) === 'not_found' ? (
        <EmptyState
          icon={Hourglass}
          title={t('job.expiredTitle')}
          message={t('job.expiredMessage')}
        >
          {onRestart && <Button label={t('startOver')} onPress={onRestart} />}
        </EmptyState>
      ) : (
        <ErrorState
          isOffline={isOfflineError(error)}
          title={t('job.loadFailed')}
          message={getErrorMessage(error)}
          onRetry={onRetry}
        />
      )}
    </ScreenScrollView>
  );
}
