import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { SearchField } from '@/components/common/search-field';
import { SheetTitle } from '@/components/common/sheet-title';
import { Cover } from '@/components/cover/cover';
import { RankedMembershipRow } from '@/components/lists/ranked-membership-row';
import { Button } from '@/components/ui/button';
import { Text } from '@/components/ui/text';
import { useCurrentSheet } from '@/contexts/sheet-context';
import { EMPTY_FILTER, queryItems } from '@/domain/library-query';
import { LIMITS } from '@/domain/limits';
import { getRankedItems } from '@/domain/ranked-lists';
import { useLibrary } from '@/hooks/use-library';
import { joinMetadata } from '@/lib/format';

const MAX_ROW_COUNT = 30;

/** Adds items of the library to a ranked list, or removes them. */
export function RankedItemPickerSheet({ listId }: { listId: string }) {
  const { t } = useTranslation(['premium', 'common', 'library']);
  const { closeSheet } = useCurrentSheet();
  const [text, setText] = useState('');
  const library = useLibrary((snapshot) => snapshot);
  const list = library.rankedLists.get(listId);
  if (!list) return null;

  const matches = queryItems(library, { ...EMPTY_FILTER, text }, 'dateAdded');
  const count = getRankedItems(library, list).length;

  return (
    <>
      <View className="flex-row items-center gap-3">
        <View className="flex-1">
          <SheetTitle
            title={t('rankedLists.addItems')}
            message={t(count < LIMITS.rankedListItems ? 'common:itemCount' : 'rankedLists.full', {
              count,
            })}
          />
        </View>
        <Button label={t('common:actions.done')} onPress={closeSheet} />
      </View>
      <SearchField
        label={t('library:search.label')}
        placeholder={t('library:search.placeholder')}
        value={text}
        onChangeText={setText}
      />
      <View className="min-h-60">
        {matches.slice(0, MAX_ROW_COUNT).map((item) => (
          <RankedMembershipRow
            key={item.id}
            list={list}
            item={item}
            leading={<Cover subject={item} width={32} />}
            title={item.title}
            subtitle={joinMetadata([t(`common:category.${item.category}`), item.year])}
          />
        ))}
        {(matches.length === 0 || matches.length > MAX_ROW_COUNT) && (
          <Text variant="small" className="py-4 text-center text-muted-foreground">
            {t(matches.length === 0 ? 'rankedLists.noMatches' : 'rankedLists.searchForMore')}
          </Text>
        )}
      </View>
    </>
  );
}
