import { View } from 'react-native';

import { Cover } from '@/components/cover/cover';
import { ItemCardControl } from '@/components/library/item-card-control';
import { Avatar } from '@/components/ui/avatar';
import { PressableCard } from '@/components/ui/pressable-card';
import { Text } from '@/components/ui/text';
import { useItemCard, type ItemCardProps } from '@/hooks/library/use-item-card';
import { cn } from '@/lib/cn';

/** The card's padding and border on both sides. */
const HORIZONTAL_INSET = 18;

export function ItemTile({ width, ...props }: ItemCardProps & { width: number }) {
  const { item, isSelected } = props;
  const { summary, firstName, recommenderLabel, pressableProps } = useItemCard(props);

  return (
    <View>
      <PressableCard
        {...pressableProps}
        className={cn('gap-2 p-2', isSelected && 'border-primary bg-primary-soft')}
      >
        <Cover subject={item} width={width - HORIZONTAL_INSET} />
        <View className="pb-0.5 pl-0.5 pr-9">
          <Text variant="smallStrong" numberOfLines={1}>
            {item.title}
          </Text>
          <View className="flex-row items-center gap-1.5">
            {firstName && <Avatar name={firstName} size={16} />}
            <Text variant="metadata" numberOfLines={1} className="flex-1">
              {recommenderLabel ?? summary}
            </Text>
          </View>
        </View>
      </PressableCard>
      <ItemCardControl
        item={item}
        isSelected={isSelected}
        className="absolute bottom-2 right-0.5"
      />
    </View>
  );
}
