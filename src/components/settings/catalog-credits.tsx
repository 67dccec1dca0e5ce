import { useTranslation } from 'react-i18next';

import { isOfflineError } from '@/api/errors';
import { ErrorState } from '@/components/common/error-state';
import { CreditList } from '@/components/settings/credit-list';
import { Card } from '@/components/ui/card';
import { Skeleton } from '@/components/ui/skeleton';
import { Text } from '@/components/ui/text';
import { useCatalogSources } from '@/hooks/settings/use-catalog-sources';
import { useErrorMessage } from '@/hooks/use-error-message';

export function CatalogCredits() {
  const { t } = useTranslation(['settings', 'common']);
  const getErrorMessage = useErrorMessage();
  const { data: sources, error, refetch } = useCatalogSources();

  if (sources?.length) return <CreditList credits={sources} />;
  if (sources) {
    return (
      <Card>
        <Text className="text-muted-foreground">{t('credits.empty')}</Text>
      </Card>
    );
  }
  if (error) {
    return (
      <ErrorState
        title={t('credits.loadFailed')}
        message={getErrorMessage(error)}
        isOffline={isOfflineError(error)}
        onRetry={() => void refetch()}
      />
    );
  }
  return (
    <Card accessible role="progressbar" aria-label={t('common:loading')} className="gap-7">
      <Skeleton className="h-5 w-2/5" />
      <Skeleton className="h-5 w-3/5" />
      <Skeleton className="h-5 w-1/2" />
    </Card>
  );
}
