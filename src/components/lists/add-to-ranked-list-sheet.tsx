import ListOrdered from 'lucide-react-native/icons/list-ordered';
import Plus from 'lucide-react-native/icons/plus';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { SheetTitle } from '@/components/common/sheet-title';
import { RankedMembershipRow } from '@/components/lists/ranked-membership-row';
import { Button } from '@/components/ui/button';
import { useCurrentSheet } from '@/contexts/sheet-context';
import { LIMITS } from '@/domain/limits';
import { getRankedItems, sortRankedLists } from '@/domain/ranked-lists';
import type { Item } from '@/domain/records';
import { useCreateRankedList } from '@/hooks/lists/use-create-ranked-list';
import { useLibrary } from '@/hooks/use-library';

export function AddToRankedListSheet({ item }: { item: Item }) {
  const { t } = useTranslation(['premium', 'common']);
  const { closeSheet } = useCurrentSheet();
  const createRankedList = useCreateRankedList();
  const library = useLibrary((snapshot) => snapshot);
  const lists = sortRankedLists(library.rankedLists);

  return (
    <>
      <SheetTitle
        title={t('rankedLists.addTo')}
        message={lists.length === 0 ? t('rankedLists.emptyMessage') : undefined}
      />
      <View>
        {lists.map((list) => {
          const count = getRankedItems(library, list).length;
          const subtitle = t(
            count < LIMITS.rankedListItems ? 'common:itemCount' : 'rankedLists.full',
            { count },
          );
          return (
            <RankedMembershipRow
              key={list.id}
              list={list}
              item={item}
              icon={ListOrdered}
              title={list.name}
              subtitle={subtitle}
            />
          );
        })}
      </View>
      <Button
        variant="outline"
        icon={Plus}
        label={t('rankedLists.new')}
        onPress={() => createRankedList([item.id])}
      />
      <Button size="large" label={t('common:actions.done')} onPress={closeSheet} />
    </>
  );
}
