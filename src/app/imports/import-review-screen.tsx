import { useNavigation } from '@react-navigation/native';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import { useTranslation } from 'react-i18next';

import type { ScreenProps } from '@/app/navigation/routes';
import { BackButton } from '@/components/common/back-button';
import { EmptyState } from '@/components/common/empty-state';
import { Screen } from '@/components/common/screen';
import { ScreenHeader } from '@/components/common/screen-header';
import { CardList } from '@/components/imports/card-list';
import { JobPlaceholder } from '@/components/imports/job-placeholder';
import { UnmatchedItemCard } from '@/components/imports/unmatched-item-card';
import { Button } from '@/components/ui/button';
import { Text } from '@/components/ui/text';
import { useImportJob } from '@/hooks/imports/use-import-job';
import { useUnmatchedItemIds } from '@/hooks/imports/use-unmatched-item-ids';

export function ImportReviewScreen({ route }: ScreenProps<'ImportReview'>) {
  const { t } = useTranslation(['imports', 'common']);
  const navigation = useNavigation();
  const query = useImportJob(route.params.jobId);
  const itemIds = useUnmatchedItemIds(query.data);

  return (
    <Screen>
      <ScreenHeader title={t('review.title')} left={<BackButton />} />
      {!query.data ? (
        <JobPlaceholder error={query.error} onRetry={() => void query.refetch()} />
      ) : itemIds.length === 0 ? (
        <EmptyState
          icon={CircleCheck}
          title={t('review.emptyTitle')}
          message={t('review.emptyMessage')}
        >
          <Button label={t('common:actions.done')} onPress={() => navigation.goBack()} />
        </EmptyState>
      ) : (
        <CardList
          data={itemIds}
          keyExtractor={(itemId) => itemId}
          renderItem={({ item: itemId }) => <UnmatchedItemCard itemId={itemId} />}
          ListHeaderComponent={
            <Text variant="small" className="px-1 pb-3 text-muted-foreground">
              {t('review.intro', { count: itemIds.length })}
            </Text>
          }
        />
      )}
    </Screen>
  );
}
