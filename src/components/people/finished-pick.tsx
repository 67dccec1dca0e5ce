import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Cover } from '@/components/cover/cover';
import { VerdictLabel } from '@/components/people/verdict-label';
import { PressableCard } from '@/components/ui/pressable-card';
import { Text } from '@/components/ui/text';
import type { Item } from '@/domain/records';
import { formatTimeAgo } from '@/lib/format';

export function FinishedPick({ item }: { item: Item }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const doneText = [t(`doneState.${item.category}`), item.doneAt && formatTimeAgo(item.doneAt)]
    .filter(Boolean)
    .join(' ');
  const verdictText = item.verdict && t(`verdicts.${item.verdict}`);

  return (
    <PressableCard
      label={[item.title, doneText, verdictText].filter(Boolean).join(', ')}
      onPress={() => navigation.navigate('ItemDetail', { itemId: item.id })}
      className="w-[244px] flex-row items-center gap-3 p-2"
    >
      <Cover subject={item} width={52} />
      <View className="flex-1 gap-0.5">
        <Text variant="cardTitle" numberOfLines={1}>
          {item.title}
        </Text>
        <Text variant="metadata">{doneText}</Text>
        {item.verdict && <VerdictLabel verdict={item.verdict} />}
      </View>
    </PressableCard>
  );
}
