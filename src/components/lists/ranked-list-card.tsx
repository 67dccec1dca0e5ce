import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { LockBadge } from '@/components/common/lock-badge';
import { RankedItem } from '@/components/lists/ranked-item';
import { PressableCard } from '@/components/ui/pressable-card';
import { Text } from '@/components/ui/text';
import { useIsPremium } from '@/contexts/session-context';
import { getRankedItems } from '@/domain/ranked-lists';
import type { RankedList } from '@/domain/records';
import { useLibraryShallow } from '@/hooks/use-library';

const PREVIEW_ITEM_COUNT = 2;

export function RankedListCard({ list }: { list: RankedList }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isPremium = useIsPremium();
  const items = useLibraryShallow((library) => getRankedItems(library, list));
  const countLabel = t('itemCount', { count: items.length });

  return (
    <PressableCard
      label={`${list.name}, ${countLabel}`}
      onPress={() => navigation.navigate('RankedList', { listId: list.id })}
      className="gap-2"
    >
      <View className="flex-row items-center gap-2 px-0.5">
        <Text variant="cardTitle" className="flex-1">
          {list.name}
        </Text>
        <Text variant="metadata">{countLabel}</Text>
        {!isPremium && <LockBadge />}
      </View>
      {items.slice(0, PREVIEW_ITEM_COUNT).map((item, index) => (
        <RankedItem key={item.id} item={item} rank={index + 1} />
      ))}
    </PressableCard>
  );
}
