import type { ComponentProps } from 'react';

import { CheckCircle } from '@/components/ui/check-circle';
import { ListRow } from '@/components/ui/list-row';
import { getRankedItems, toggleRankedItem } from '@/domain/ranked-lists';
import type { Item, RankedList } from '@/domain/records';
import { useApplyEdits, useLibrary } from '@/hooks/use-library';

interface RankedMembershipRowProps extends ComponentProps<typeof ListRow> {
  list: RankedList;
  item: Item;
}

/** A checkbox for whether `item` is in `list`. It is disabled while the list is full. */
export function RankedMembershipRow({ list, item, ...props }: RankedMembershipRowProps) {
  const applyEdits = useApplyEdits();
  const library = useLibrary((snapshot) => snapshot);
  const isListed = getRankedItems(library, list).some(({ id }) => id === item.id);
  const toggleEdit = toggleRankedItem(library, list, item);
  return (
    <ListRow
      role="checkbox"
      aria-checked={isListed}
      disabled={!toggleEdit}
      trailing={<CheckCircle color="primary" isChecked={isListed} />}
      onPress={() => toggleEdit && applyEdits([toggleEdit])}
      {...props}
    />
  );
}
