import { useNavigation } from '@react-navigation/native';
import Heart from 'lucide-react-native/icons/heart';
import Link2 from 'lucide-react-native/icons/link-2';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';

import { Cover } from '@/components/cover/cover';
import { Avatar } from '@/components/ui/avatar';
import { Icon } from '@/components/ui/icon';
import { PressableCard } from '@/components/ui/pressable-card';
import { Text } from '@/components/ui/text';
import type { PersonPicks } from '@/domain/person-picks';
import type { TrackRecord } from '@/domain/verdicts';
import { useIsConnected } from '@/hooks/sharing/use-connections';
import { cn } from '@/lib/cn';
import { joinMetadata } from '@/lib/format';

/** In points divided by the font scale. Narrower cards drop covers in favor of the text. */
const MIN_WIDTH_BY_COVER = [260, 310, 360];

interface PersonCardProps {
  picks: PersonPicks;
  trackRecord: TrackRecord | undefined;
}

export function PersonCard({ picks: { person, items, doneCount }, trackRecord }: PersonCardProps) {
  const { t } = useTranslation('people');
  const navigation = useNavigation();
  const { width, fontScale } = useWindowDimensions();
  const isConnected = useIsConnected(person);
  const coverCount = MIN_WIDTH_BY_COVER.filter((minWidth) => width / fontScale >= minWidth).length;
  const counts = joinMetadata([
    t('pickCount', { count: items.length }),
    doneCount > 0 && t('doneCount', { count: doneCount }),
  ]);
  const record = trackRecord && t('trackRecord', { ...trackRecord });
  const hasLovedPicks = Boolean(trackRecord?.lovedCount);

  return (
    <PressableCard
      label={[person.name, counts, record, isConnected && t('connected')]
        .filter(Boolean)
        .join(', ')}
      onPress={() => navigation.navigate('Person', { personId: person.id })}
      className="flex-row items-center gap-3"
    >
      <Avatar name={person.name} size={44} />
      <View className="flex-1">
        <View className="flex-row items-center gap-1.5">
          <Text variant="cardTitle" numberOfLines={1} className="shrink">
            {person.name}
          </Text>
          {isConnected && <Icon icon={Link2} color="muted-foreground" size={15} />}
        </View>
        <Text variant="metadata">{counts}</Text>
        {record && (
          <View className="flex-row items-center gap-1">
            <Icon
              icon={Heart}
              color={hasLovedPicks ? 'primary' : 'muted-foreground'}
              size={12}
              isFilled={hasLovedPicks}
            />
            <Text
              variant="metadataStrong"
              className={cn('shrink', hasLovedPicks ? 'text-primary' : 'text-muted-foreground')}
            >
              {record}
            </Text>
          </View>
        )}
      </View>
      <View className="flex-row gap-1">
        {items.slice(0, coverCount).map((item) => (
          <Cover key={item.id} subject={item} width={30} />
        ))}
      </View>
    </PressableCard>
  );
}
