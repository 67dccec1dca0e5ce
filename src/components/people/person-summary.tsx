import Link2 from 'lucide-react-native/icons/link-2';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Avatar } from '@/components/ui/avatar';
import { Card } from '@/components/ui/card';
import { Icon } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import type { PersonPicks } from '@/domain/person-picks';
import type { TrackRecord } from '@/domain/verdicts';
import { useIsConnected } from '@/hooks/sharing/use-connections';
import { cn } from '@/lib/cn';
import { formatNumber } from '@/lib/format';

interface PersonSummaryProps {
  picks: PersonPicks;
  trackRecord: TrackRecord | undefined;
}

export function PersonSummary({
  picks: { person, items, doneCount },
  trackRecord,
}: PersonSummaryProps) {
  const { t } = useTranslation('people');
  const isConnected = useIsConnected(person);
  const stats = [
    { label: t('person.stats.toTry'), value: formatNumber(items.length - doneCount) },
    { label: t('person.stats.done'), value: formatNumber(doneCount) },
    ...(trackRecord
      ? [
          {
            label: t('person.stats.loved'),
            value: t('person.stats.lovedShare', { ...trackRecord }),
          },
        ]
      : []),
  ];

  return (
    <View className="gap-4">
      <View className="items-center gap-1">
        <Avatar name={person.name} size={72} />
        <Text role="heading" variant="title" className="pt-1 text-center">
          {person.name}
        </Text>
        {isConnected && (
          <View className="flex-row items-center gap-1.5">
            <Icon icon={Link2} color="muted-foreground" size={15} />
            <Text variant="metadata">{t('connected')}</Text>
          </View>
        )}
      </View>
      {items.length > 0 && (
        <Card className="flex-row px-0 py-3">
          {stats.map(({ label, value }, index) => (
            <View
              key={label}
              accessible
              aria-label={`${label}: ${value}`}
              className={cn('flex-1 items-center px-1', index > 0 && 'border-l border-border')}
            >
              <Text variant="section" className="text-center">
                {value}
              </Text>
              <Text variant="metadata" className="text-center">
                {label}
              </Text>
            </View>
          ))}
        </Card>
      )}
    </View>
  );
}
