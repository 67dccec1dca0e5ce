import { useNavigation } from '@react-navigation/native';
import ArrowUpRight from 'lucide-react-native/icons/arrow-up-right';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import ListOrdered from 'lucide-react-native/icons/list-ordered';
import ListX from 'lucide-react-native/icons/list-x';
import Plus from 'lucide-react-native/icons/plus';
import { useTranslation } from 'react-i18next';

import { ActionSheet } from '@/components/common/action-sheet';
import { BackButton } from '@/components/common/back-button';
import { EmptyState } from '@/components/common/empty-state';
import { Screen } from '@/components/common/screen';
import { ScreenHeader } from '@/components/common/screen-header';
import { RankedItem } from '@/components/lists/ranked-item';
import { RankedItemPickerSheet } from '@/components/lists/ranked-item-picker-sheet';
import { SortableList } from '@/components/lists/sortable-list';
import { LockedNotice } from '@/components/premium/locked-notice';
import { Button } from '@/components/ui/button';
import { IconButton } from '@/components/ui/icon-button';
import { useIsPremium } from '@/contexts/session-context';
import { useSheets } from '@/contexts/sheet-context';
import { getRankedItems, setRankedItems } from '@/domain/ranked-lists';
import type { Item, RankedList } from '@/domain/records';
import { useRankedListActions } from '@/hooks/lists/use-ranked-list-actions';
import { useApplyEdits, useLibraryShallow } from '@/hooks/use-library';
import { useUndoableEdits } from '@/hooks/use-undoable-edits';

export function RankedListView({ list }: { list: RankedList }) {
  const { t } = useTranslation(['premium', 'common']);
  const navigation = useNavigation();
  const isPremium = useIsPremium();
  const { showSheet } = useSheets();
  const applyEdits = useApplyEdits();
  const applyUndoableEdits = useUndoableEdits();
  const items = useLibraryShallow((library) => getRankedItems(library, list));
  const listActions = useRankedListActions(list, items);

  function removeItem(item: Item): void {
    const otherItems = items.filter(({ id }) => id !== item.id);
    applyUndoableEdits(
      [setRankedItems(list.id, otherItems)],
      t('rankedLists.removed', { title: item.title }),
    );
  }

  const addButton = isPremium && (
    <Button
      variant={items.length === 0 ? 'primary' : 'outline'}
      icon={Plus}
      label={t('rankedLists.addItems')}
      onPress={() => showSheet(<RankedItemPickerSheet listId={list.id} />)}
    />
  );

  return (
    <Screen>
      <ScreenHeader
        title={list.name}
        left={<BackButton />}
        right={
          <IconButton
            icon={Ellipsis}
            label={t('common:actions.more')}
            onPress={() => showSheet(<ActionSheet title={list.name} actions={listActions} />)}
          />
        }
      />
      <SortableList
        rows={items}
        isLocked={!isPremium}
        onReorder={(reorderedItems) => applyEdits([setRankedItems(list.id, reorderedItems)])}
        describeRow={(item, index) => ({
          title: item.title,
          children: <RankedItem item={item} rank={index + 1} />,
          actions: [
            {
              label: t('rankedLists.openItem'),
              icon: ArrowUpRight,
              onPress: () => navigation.navigate('ItemDetail', { itemId: item.id }),
            },
            isPremium && {
              label: t('rankedLists.remove'),
              icon: ListX,
              isDestructive: true,
              onPress: () => removeItem(item),
            },
          ],
        })}
        header={!isPremium && <LockedNotice subject="rankedList" />}
        footer={
          items.length > 0 ? (
            addButton
          ) : (
            <EmptyState
              icon={ListOrdered}
              title={t('rankedLists.noItemsTitle')}
              message={t('rankedLists.noItemsMessage')}
            >
              {addButton}
            </EmptyState>
          )
        }
      />
    </Screen>
  );
}
