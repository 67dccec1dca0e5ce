import { useTranslation } from 'react-i18next';

import { isOfflineError } from '@/api/errors';
import { ErrorState } from '@/components/common/error-state';
import { useErrorMessage } from '@/hooks/use-error-message';

interface LoadErrorProps {
  subject: 'connections' | 'inbox';
  error: Error;
  onRetry: () => unknown;
}

export function LoadError({ subject, error, onRetry }: LoadErrorProps) {
  const { t } = useTranslation(['sharing', 'common']);
  const getErrorMessage = useErrorMessage();
  const isOffline = isOfflineError(error);
  return (
    <ErrorState
      isOffline={isOffline}
      title={isOffline ? t('common:offline') : t(`${subject}.errorTitle`)}
      message={isOffline ? t(`${subject}.offlineMessage`) : getErrorMessage(error)}
      onRetry={() => void onRetry()}
    />
  );
}
