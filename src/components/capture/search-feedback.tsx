import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import Lock from 'lucide-react-native/icons/lock';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import SearchX from 'lucide-react-native/icons/search-x';
import { useTranslation } from 'react-i18next';

import { SearchNotice } from '@/components/capture/search-notice';
import { EmptyState } from '@/components/common/empty-state';
import { SkeletonList } from '@/components/common/skeleton-list';
import { Button } from '@/components/ui/button';
import { usePaywall } from '@/contexts/paywall-context';
import type { SearchStatus } from '@/hooks/capture/use-catalog-search';

interface SearchFeedbackProps {
  status: Exclude<SearchStatus, 'idle'>;
  /** Selects the messages that say what to do next. */
  screen: 'quickAdd' | 'findDetails';
  onRetry: () => void;
}

/** Explains why a catalog search shows no results. */
export function SearchFeedback({ status, screen, onRetry }: SearchFeedbackProps) {
  const { t } = useTranslation(['capture', 'common']);
  const { openPaywall } = usePaywall();

  switch (status) {
    case 'loading':
      return <SkeletonList rowCount={2} />;
    case 'locked':
      return (
        <EmptyState icon={Lock} title={t('search.lockedTitle')} message={t('search.lockedMessage')}>
          <Button label={t('search.unlock')} onPress={() => openPaywall()} />
        </EmptyState>
      );
    case 'offline':
      return (
        <SearchNotice
          icon={CloudOff}
          title={t('common:offline')}
          message={t(`${screen}.offlineMessage`)}
        />
      );
    case 'failed':
      return (
        <SearchNotice
          icon={CircleAlert}
          title={t('search.failedTitle')}
          message={t(`${screen}.failedMessage`)}
        >
          <Button
            variant="soft"
            icon={RotateCw}
            label={t('common:actions.retry')}
            onPress={onRetry}
          />
        </SearchNotice>
      );
    case 'loaded':
      return (
        <SearchNotice
          icon={SearchX}
          title={t('search.noResultsTitle')}
          message={t(`${screen}.noResultsMessage`)}
        />
      );
  }
}
