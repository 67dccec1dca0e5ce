import { FlashList } from '@shopify/flash-list';
import { useTranslation } from 'react-i18next';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { BackButton } from '@/components/common/back-button';
import { Screen } from '@/components/common/screen';
import { ScreenHeader } from '@/components/common/screen-header';
import { SyncProblemCard } from '@/components/sync/sync-problem-card';
import { SyncStatusCard } from '@/components/sync/sync-status-card';
import { Text } from '@/components/ui/text';
import { useSyncProblems } from '@/hooks/sync/use-sync-problems';
import { GUTTER } from '@/lib/theme';

export function SyncProblemsScreen() {
  const { t } = useTranslation('sync');
  const insets = useSafeAreaInsets();
  const { problems, retryProblems, discardProblem } = useSyncProblems();

  return (
    <Screen>
      <ScreenHeader title={t('title')} left={<BackButton />} />
      <FlashList
        data={problems}
        keyExtractor={({ id, photoId }) => photoId ?? id}
        contentContainerStyle={{ paddingHorizontal: GUTTER, paddingBottom: insets.bottom + GUTTER }}
        ListHeaderComponent={
          <>
            <SyncStatusCard onSync={() => retryProblems(problems)} />
            {problems.length > 0 && (
              <Text role="heading" variant="label" className="px-1 pb-2 pt-5">
                {t('problemsHeading')}
              </Text>
            )}
          </>
        }
        renderItem={({ item: problem }) => (
          <SyncProblemCard
            problem={problem}
            onRetry={() => void retryProblems([problem])}
            onDiscard={() => void discardProblem(problem)}
          />
        )}
      />
    </Screen>
  );
}
