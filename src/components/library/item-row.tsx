import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Cover } from '@/components/cover/cover';
import { ItemCardControl } from '@/components/library/item-card-control';
import { Avatar } from '@/components/ui/avatar';
import { PressableCard } from '@/components/ui/pressable-card';
import { Text } from '@/components/ui/text';
import { useItemCard, type ItemCardProps } from '@/hooks/library/use-item-card';
import { cn } from '@/lib/cn';
import { joinMetadata } from '@/lib/format';

export function ItemRow(props: ItemCardProps) {
  const { item, isSelected } = props;
  const { t } = useTranslation();
  const { summary, rating, seasonProgress, firstName, recommenderLabel, reason, pressableProps } =
    useItemCard(props);

  return (
    <View className="justify-center">
      <PressableCard
        {...pressableProps}
        className={cn(
          'flex-row items-center gap-3 p-2 pr-12',
          isSelected && 'border-primary bg-primary-soft',
        )}
      >
        <Cover subject={item} width={52} />
        <View className="flex-1 gap-0.5">
          <Text variant="cardTitle" numberOfLines={2}>
            {item.title}
          </Text>
          <Text variant="metadata" numberOfLines={1}>
            {joinMetadata([summary, rating && `★ ${rating}`, seasonProgress])}
          </Text>
          <View className="flex-row items-center gap-1.5 pt-0.5">
            {firstName && (
              <>
                <Avatar name={firstName} size={20} />
                <Text
                  variant="metadataStrong"
                  numberOfLines={1}
                  className={reason ? 'max-w-[60%]' : 'shrink'}
                >
                  {recommenderLabel}
                </Text>
              </>
            )}
            {Boolean(reason || (!firstName && item.creator)) && (
              <Text variant="metadata" numberOfLines={1} className="flex-1">
                {reason ? t('quote', { text: reason }) : item.creator}
              </Text>
            )}
          </View>
        </View>
      </PressableCard>
      <ItemCardControl item={item} isSelected={isSelected} className="absolute right-1" />
    </View>
  );
}
