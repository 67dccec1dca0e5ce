import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';

import { Avatar } from '@/components/ui/avatar';
import { Card } from '@/components/ui/card';
import { ProgressBar } from '@/components/ui/progress-bar';
import { Text } from '@/components/ui/text';
import type { Stats } from '@/domain/stats';
import { formatNumber } from '@/lib/format';

export function TopRecommenders({ entries }: { entries: Stats['topRecommenders'] }) {
  const { t } = useTranslation('premium');
  const navigation = useNavigation();
  const maxCount = entries[0]?.count ?? 1;
  return (
    <Card className="pb-2">
      <Text role="heading" variant="heading">
        {t('stats.topRecommenders')}
      </Text>
      {entries.map(({ person, count }) => (
        <Pressable
          key={person.id}
          role="button"
          aria-label={t('stats.recommenderLabel', { name: person.name, count })}
          onPress={() => navigation.navigate('Person', { personId: person.id })}
          className="min-h-11 flex-row items-center gap-2.5 active:opacity-60"
        >
          <Avatar name={person.name} size={28} />
          <Text variant="smallStrong" numberOfLines={1} className="w-1/4">
            {person.name}
          </Text>
          <View className="flex-1">
            <ProgressBar label={person.name} fraction={count / maxCount} />
          </View>
          <Text variant="smallStrong" className="min-w-6 text-right">
            {formatNumber(count)}
          </Text>
        </Pressable>
      ))}
    </Card>
  );
}
