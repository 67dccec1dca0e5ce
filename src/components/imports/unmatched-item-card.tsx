import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Cover } from '@/components/cover/cover';
import { PressableCard } from '@/components/ui/pressable-card';
import { Text } from '@/components/ui/text';
import { useItem } from '@/hooks/use-library';
import { describeSubject } from '@/lib/describe-subject';

export function UnmatchedItemCard({ itemId }: { itemId: string }) {
  const { t } = useTranslation('imports');
  const navigation = useNavigation();
  const item = useItem(itemId);
  if (!item) return null;
  return (
    <PressableCard
      label={t('review.findFor', { title: item.title })}
      className="mb-2 flex-row items-center gap-3 p-2 pr-3"
      onPress={() => navigation.navigate('FindDetails', { itemId })}
    >
      <Cover subject={item} width={40} />
      <View className="flex-1">
        <Text variant="bodyStrong" numberOfLines={2}>
          {item.title}
        </Text>
        <Text variant="metadata" numberOfLines={1}>
          {describeSubject(item)}
        </Text>
      </View>
      <Text variant="metadataStrong" className="max-w-[35%] text-right text-primary">
        {t('review.find')}
      </Text>
    </PressableCard>
  );
}
