import * as Haptics from 'expo-haptics';
import type { ReactNode } from 'react';
import Animated, { useAnimatedRef } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Sortable from 'react-native-sortables';

import { SortableRow, type SortableRowProps } from '@/components/lists/sortable-row';
import { GUTTER } from '@/lib/theme';

interface SortableListProps<Row> {
  rows: Row[];
  isLocked: boolean;
  describeRow: (
    row: Row,
    index: number,
  ) => Pick<SortableRowProps, 'title' | 'actions' | 'children'>;
  onReorder: (rows: Row[]) => void;
  header?: ReactNode;
  footer?: ReactNode;
}

/** A screen's scrolling body with rows that are dragged by a handle. It scrolls during a drag. */
export function SortableList<Row extends { id: string }>({
  rows,
  isLocked,
  describeRow,
  onReorder,
  header,
  footer,
}: SortableListProps<Row>) {
  const insets = useSafeAreaInsets();
  const scrollRef = useAnimatedRef<Animated.ScrollView>();

  function moveRow(row: Row, toIndex: number): void {
    const otherRows = rows.filter(({ id }) => id !== row.id);
    onReorder([...otherRows.slice(0, toIndex), row, ...otherRows.slice(toIndex)]);
  }

  return (
    <Animated.ScrollView
      ref={scrollRef}
      contentContainerStyle={{
        gap: 12,
        paddingHorizontal: GUTTER,
        paddingBottom: insets.bottom + GUTTER,
      }}
    >
      {header}
      {rows.length > 0 && (
        <Sortable.Grid
          data={rows}
          keyExtractor={(row) => row.id}
          columns={1}
          rowGap={8}
          customHandle
          sortEnabled={!isLocked}
          dragActivationDelay={0}
          activeItemScale={1.02}
          inactiveItemOpacity={1}
          overDrag="vertical"
          scrollableRef={scrollRef}
          onOrderChange={() => void Haptics.selectionAsync()}
          onDragEnd={({ data }) => onReorder(data)}
          renderItem={({ item: row, index }) => (
            <SortableRow
              {...describeRow(row, index)}
              index={index}
              rowCount={rows.length}
              isLocked={isLocked}
              onMove={(toIndex) => moveRow(row, toIndex)}
            />
          )}
        />
      )}
      {footer}
    </Animated.ScrollView>
  );
}
