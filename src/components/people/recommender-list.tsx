import { FlashList } from '@shopify/flash-list';
import SearchX from 'lucide-react-native/icons/search-x';
import UserPlus from 'lucide-react-native/icons/user-plus';
import Users from 'lucide-react-native/icons/users';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { EmptyState } from '@/components/common/empty-state';
import { SearchField } from '@/components/common/search-field';
import { SkeletonList } from '@/components/common/skeleton-list';
import { PersonCard } from '@/components/people/person-card';
import { Button } from '@/components/ui/button';
import { filterPicksByName } from '@/domain/person-picks';
import { useAddPerson } from '@/hooks/people/use-add-person';
import { usePersonPicks } from '@/hooks/people/use-person-picks';
import { useSyncRefresh } from '@/hooks/sync/use-sync-refresh';
import { useIsFirstSyncPending } from '@/hooks/sync/use-sync-status';
import { GUTTER } from '@/lib/theme';

const MIN_FILTERABLE_COUNT = 9;

export function RecommenderList() {
  const { t } = useTranslation('people');
  const { picksByPerson, trackRecords } = usePersonPicks();
  const isFirstSyncPending = useIsFirstSyncPending();
  const refreshProps = useSyncRefresh();
  const addPerson = useAddPerson();
  const [filterText, setFilterText] = useState('');

  const emptyState = (
    <EmptyState
      icon={filterText ? SearchX : Users}
      title={t(filterText ? 'filter.noMatchTitle' : 'empty.title')}
      message={t(filterText ? 'filter.noMatchMessage' : 'empty.message')}
    >
      <Button icon={UserPlus} label={t('add.action')} onPress={() => addPerson(filterText)} />
    </EmptyState>
  );

  return (
    <>
      {(picksByPerson.size >= MIN_FILTERABLE_COUNT || filterText !== '') && (
        <SearchField
          className="px-4 pb-3"
          label={t('filter.label')}
          placeholder={t('filter.label')}
          value={filterText}
          onChangeText={setFilterText}
        />
      )}
      <FlashList
        data={filterPicksByName([...picksByPerson.values()], filterText)}
        keyExtractor={({ person }) => person.id}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        maintainVisibleContentPosition={{ disabled: true }}
        contentContainerStyle={{ paddingHorizontal: GUTTER, paddingBottom: GUTTER }}
        renderItem={({ item: picks }) => (
          <View className="pb-2">
            <PersonCard picks={picks} trackRecord={trackRecords.get(picks.person.id)} />
          </View>
        )}
        ListEmptyComponent={isFirstSyncPending ? <SkeletonList /> : emptyState}
        {...refreshProps}
      />
    </>
  );
}
