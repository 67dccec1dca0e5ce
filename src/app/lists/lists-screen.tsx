import { useNavigation } from '@react-navigation/native';
import ChartColumn from 'lucide-react-native/icons/chart-column';
import ListOrdered from 'lucide-react-native/icons/list-ordered';
import Target from 'lucide-react-native/icons/target';
import { useTranslation } from 'react-i18next';

import { Screen } from '@/components/common/screen';
import { ScreenHeader } from '@/components/common/screen-header';
import { ScreenScrollView } from '@/components/common/screen-scroll-view';
import { FolderGrid } from '@/components/lists/folder-grid';
import { GoalCard } from '@/components/lists/goal-card';
import { GoalSheet } from '@/components/lists/goal-sheet';
import { PromptCard } from '@/components/lists/prompt-card';
import { RankedListCard } from '@/components/lists/ranked-list-card';
import { SectionHeader } from '@/components/lists/section-header';
import { SyncBanner } from '@/components/sync/sync-banner';
import { IconButton } from '@/components/ui/icon-button';
import { useSheets } from '@/contexts/sheet-context';
import { sortGoals } from '@/domain/goals';
import { sortRankedLists } from '@/domain/ranked-lists';
import { useCreateRankedList } from '@/hooks/lists/use-create-ranked-list';
import { usePremiumGate } from '@/hooks/premium/use-premium-gate';
import { useLibrary } from '@/hooks/use-library';

export function ListsScreen() {
  const { t } = useTranslation(['premium', 'common']);
  const navigation = useNavigation();
  const { showSheet } = useSheets();
  const requirePremium = usePremiumGate();
  const createRankedList = useCreateRankedList();
  const goals = sortGoals(useLibrary((library) => library.goals));
  const rankedLists = sortRankedLists(useLibrary((library) => library.rankedLists));

  const openStats = () => requirePremium(() => navigation.navigate('Stats'));
  const addGoal = () => requirePremium(() => showSheet(<GoalSheet />));
  const addRankedList = () =>
    createRankedList([], (listId) => navigation.navigate('RankedList', { listId }));

  return (
    <Screen>
      <ScreenHeader
        title={t('common:tabs.Lists')}
        right={<IconButton icon={ChartColumn} label={t('stats.title')} onPress={openStats} />}
      />
      <SyncBanner />
      <ScreenScrollView>
        <SectionHeader
          title={t('goals.title')}
          actionLabel={t('new')}
          actionDescription={t('goals.new')}
          onPress={addGoal}
        />
        {goals.map((goal) => (
          <GoalCard key={goal.id} goal={goal} />
        ))}
        {goals.length === 0 && (
          <PromptCard
            icon={Target}
            title={t('goals.emptyTitle')}
            message={t('goals.emptyMessage')}
            onPress={addGoal}
          />
        )}

        <SectionHeader
          title={t('rankedLists.title')}
          actionLabel={t('new')}
          actionDescription={t('rankedLists.new')}
          onPress={addRankedList}
        />
        {rankedLists.map((list) => (
          <RankedListCard key={list.id} list={list} />
        ))}
        {rankedLists.length === 0 && (
          <PromptCard
            icon={ListOrdered}
            title={t('rankedLists.emptyTitle')}
            message={t('rankedLists.emptyMessage')}
            onPress={addRankedList}
          />
        )}

        <SectionHeader
          title={t('folders.title')}
          actionLabel={t('common:actions.edit')}
          actionDescription={t('folders.edit')}
          onPress={() => navigation.navigate('Folders')}
        />
        <FolderGrid />
      </ScreenScrollView>
    </Screen>
  );
}
