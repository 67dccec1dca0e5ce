import { FlashList, type FlashListProps, type FlashListRef } from '@shopify/flash-list';
import type { Ref } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { ItemCard } from '@/components/library/item-card';
import type { Selection } from '@/hooks/library/use-selection';
import { useSyncRefresh } from '@/hooks/sync/use-sync-refresh';
import { GUTTER } from '@/lib/theme';

const MIN_TILE_WIDTH = 170;
const TILE_GAP = 12;

interface ItemListProps extends Pick<
  FlashListProps<string>,
  'ListHeaderComponent' | 'ListFooterComponent' | 'ListEmptyComponent'
> {
  ref?: Ref<FlashListRef<string>>;
  itemIds: readonly string[];
  view?: 'list' | 'grid';
  selection?: Selection;
  /** Defaults to clearing the home bar. */
  bottomPadding?: number;
}

/** A virtualized list or grid of item cards, with gutters and pull to refresh. */
export function ItemList({
  itemIds,
  view = 'list',
  selection,
  bottomPadding,
  ...props
}: ItemListProps) {
  const insets = useSafeAreaInsets();
  const gridWidth = useWindowDimensions().width - 2 * GUTTER + TILE_GAP;
  const isGrid = view === 'grid';
  const columnCount = isGrid ? Math.max(2, Math.floor(gridWidth / MIN_TILE_WIDTH)) : 1;
  const refreshProps = useSyncRefresh();

  return (
    <FlashList
      key={columnCount}
      data={itemIds}
      numColumns={columnCount}
      keyExtractor={(itemId) => itemId}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      // The default keeps the first visible card in place, which would hide a new item above it.
      maintainVisibleContentPosition={{ disabled: true }}
      contentContainerStyle={{
        paddingHorizontal: isGrid ? GUTTER - TILE_GAP / 2 : GUTTER,
        paddingBottom: bottomPadding ?? insets.bottom + GUTTER,
      }}
      renderItem={({ item: itemId }) => (
        <View className={isGrid ? 'px-1.5 pb-3' : 'pb-2'}>
          <ItemCard
            itemId={itemId}
            tileWidth={isGrid ? gridWidth / columnCount - TILE_GAP : undefined}
            isSelected={selection?.selectedIds?.has(itemId)}
            onToggleSelected={selection?.toggleId}
          />
        </View>
      )}
      {...refreshProps}
      {...props}
    />
  );
}
