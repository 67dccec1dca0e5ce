import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Cover } from '@/components/cover/cover';
import { Text } from '@/components/ui/text';
import type { Item } from '@/domain/records';
import { formatNumber } from '@/lib/format';

export function RankedItem({ item, rank }: { item: Item; rank: number }) {
  const { t } = useTranslation();
  return (
    <View className="flex-row items-center gap-3">
      <Text
        variant="section"
        maxFontSizeMultiplier={1.3}
        className="min-w-5 text-center text-primary"
      >
        {formatNumber(rank)}
      </Text>
      <Cover subject={item} width={32} />
      <View className="flex-1">
        <Text variant="smallStrong" numberOfLines={1}>
          {item.title}
        </Text>
        <Text variant="metadata" numberOfLines={1}>
          {item.creator ?? item.address ?? t(`category.${item.category}`)}
        </Text>
      </View>
    </View>
  );
}
