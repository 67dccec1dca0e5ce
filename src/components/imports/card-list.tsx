import { FlashList, type FlashListProps } from '@shopify/flash-list';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { GUTTER } from '@/lib/theme';

/** A virtualized list with a screen's gutters, for the thousands of rows that a file can have. */
export function CardList<Row>(props: FlashListProps<Row>) {
  const insets = useSafeAreaInsets();
  return (
    <FlashList
      maintainVisibleContentPosition={{ disabled: true }}
      contentContainerStyle={{ paddingHorizontal: GUTTER, paddingBottom: insets.bottom + GUTTER }}
      {...props}
    />
  );
}
