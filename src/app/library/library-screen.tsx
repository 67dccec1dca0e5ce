import { CommonActions, useNavigation, useScrollToTop } from '@react-navigation/native';
import type { FlashListRef } from '@shopify/flash-list';
import { useDeferredValue, useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { ScreenProps } from '@/app/navigation/routes';
import { CategoryTabs } from '@/components/common/category-tabs';
import { Fab, FAB_CLEARANCE } from '@/components/common/fab';
import { Screen } from '@/components/common/screen';
import { SkeletonList } from '@/components/common/skeleton-list';
import { EmptyLibrary } from '@/components/library/empty-library';
import { ItemList } from '@/components/library/item-list';
import { LibraryHeader } from '@/components/library/library-header';
import { LibrarySummary } from '@/components/library/library-summary';
import { LibraryToolbar } from '@/components/library/library-toolbar';
import { NoMatches } from '@/components/library/no-matches';
import { SelectionBar } from '@/components/library/selection-bar';
import { SelectionHeader } from '@/components/library/selection-header';
import { LockedNotice } from '@/components/premium/locked-notice';
import { SyncBanner } from '@/components/sync/sync-banner';
import { useIsPremium } from '@/contexts/session-context';
import { EMPTY_FILTER } from '@/domain/library-query';
import { useItemIds } from '@/hooks/library/use-item-ids';
import { useLibraryFilter } from '@/hooks/library/use-library-filter';
import { useSelection } from '@/hooks/library/use-selection';
import { useIsFirstSyncPending } from '@/hooks/sync/use-sync-status';
import { useLibrary } from '@/hooks/use-library';
import { usePreference } from '@/hooks/use-preference';

export function LibraryScreen({ route }: ScreenProps<'Library'>) {
  const { t } = useTranslation('library');
  const navigation = useNavigation();
  const isPremium = useIsPremium();
  const isFirstSyncPending = useIsFirstSyncPending();
  const hasItems = useLibrary((library) => library.items.size > 0);
  const [view] = usePreference('libraryView');
  const [sortOrder] = usePreference('librarySort');
  const { filter, updateFilter, selectCategory, clearFilter } = useLibraryFilter();
  const listedFilter = useDeferredValue(filter);
  const itemIds = useItemIds(listedFilter, sortOrder);
  const selection = useSelection();
  // An action never reaches a selected item that the filter has since hidden.
  const selectedIds =
    selection.selectedIds && itemIds.filter((itemId) => selection.selectedIds?.has(itemId));

  const listRef = useRef<FlashListRef<string>>(null);
  useScrollToTop(listRef);
  useEffect(() => {
    listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }, [listedFilter, sortOrder]);

  const revealItemId = route.params?.revealItemId;
  useEffect(() => {
    if (!revealItemId) return;
    const index = itemIds.indexOf(revealItemId);
    if (index === -1 && listedFilter !== EMPTY_FILTER) return clearFilter();
    if (index !== -1) void listRef.current?.scrollToIndex({ index, viewPosition: 0.5 });
    navigation.dispatch(CommonActions.setParams({ revealItemId: undefined }));
  }, [revealItemId, itemIds, listedFilter, clearFilter, navigation]);

  function openQuickAdd(text?: string): void {
    navigation.navigate('QuickAdd', {
      text,
      category: filter.category ?? undefined,
      folderId: filter.folderId ?? undefined,
    });
  }

  function renderEmptyState() {
    if (hasItems)
      return (
        <NoMatches
          filter={listedFilter}
          onClear={clearFilter}
          onAdd={() => openQuickAdd(filter.text.trim())}
        />
      );
    return isFirstSyncPending ? (
      <View className="pt-2">
        <SkeletonList />
      </View>
    ) : (
      <EmptyLibrary onAdd={() => openQuickAdd()} />
    );
  }

  return (
    <Screen>
      {selectedIds ? (
        <SelectionHeader
          selection={selection}
          selectedCount={selectedIds.length}
          listedIds={itemIds}
        />
      ) : (
        <LibraryHeader
          listedIds={itemIds}
          hasItems={hasItems}
          onStartSelection={() => selection.selectIds([])}
        />
      )}
      <SyncBanner />
      <CategoryTabs value={filter.category} onChange={selectCategory} isPremium={isPremium} />
      {hasItems && <LibraryToolbar filter={filter} onChange={updateFilter} />}
      {itemIds.length > 0 && <LibrarySummary itemIds={itemIds} />}
      <ItemList
        ref={listRef}
        itemIds={itemIds}
        view={view}
        selection={selection}
        bottomPadding={FAB_CLEARANCE}
        ListHeaderComponent={
          filter.category === 'place' && !isPremium ? (
            <View className="pb-2">
              <LockedNotice subject="places" />
            </View>
          ) : null
        }
        ListEmptyComponent={renderEmptyState()}
      />
      {selectedIds && <SelectionBar itemIds={selectedIds} onApplied={selection.endSelection} />}
      {!selectedIds && itemIds.length > 0 && (
        <Fab label={t('add')} onPress={() => openQuickAdd()} />
      )}
    </Screen>
  );
}
