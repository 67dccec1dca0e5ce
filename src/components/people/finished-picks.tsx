import { useTranslation } from 'react-i18next';
import { FlatList, View } from 'react-native';

import { FinishedPick } from '@/components/people/finished-pick';
import { Text } from '@/components/ui/text';
import type { Item } from '@/domain/records';
import { GUTTER } from '@/lib/theme';

/** A horizontal list that extends over its parent's gutters. */
export function FinishedPicks({ items }: { items: Item[] }) {
  const { t } = useTranslation('people');
  return (
    <View className="gap-2">
      <View>
        <Text role="heading" variant="section">
          {t('person.finished')}
        </Text>
        <Text variant="metadata">{t('person.finishedHint')}</Text>
      </View>
      <FlatList
        horizontal
        showsHorizontalScrollIndicator={false}
        data={items}
        initialNumToRender={3}
        renderItem={({ item }) => <FinishedPick item={item} />}
        style={{ marginHorizontal: -GUTTER }}
        contentContainerStyle={{ gap: 8, paddingHorizontal: GUTTER }}
      />
    </View>
  );
}
