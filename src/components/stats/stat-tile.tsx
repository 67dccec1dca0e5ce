import type { LucideIcon } from 'lucide-react-native';
import { View } from 'react-native';

import { Card } from '@/components/ui/card';
import { Icon } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import { formatNumber } from '@/lib/format';

interface StatTileProps {
  icon: LucideIcon;
  label: string;
  count: number;
}

export function StatTile({ icon, label, count }: StatTileProps) {
  return (
    <Card
      accessible
      aria-label={`${label}, ${formatNumber(count)}`}
      className="grow basis-32 flex-row items-center gap-3"
    >
      <Icon icon={icon} color="primary" size={32} strokeWidth={1.75} />
      <View className="shrink">
        <Text variant="label" maxFontSizeMultiplier={1.3}>
          {label}
        </Text>
        <Text variant="title" maxFontSizeMultiplier={1.3} numberOfLines={1} adjustsFontSizeToFit>
          {formatNumber(count)}
        </Text>
      </View>
    </Card>
  );
}
