import type { ReactNode } from 'react';
import { Pressable, View } from 'react-native';

import type { CatalogResult } from '@/api/catalog';
import { Cover } from '@/components/cover/cover';
import { Card } from '@/components/ui/card';
import { Text } from '@/components/ui/text';
import { describeSubject } from '@/lib/describe-subject';

interface ResultCardProps {
  result: CatalogResult;
  /** Receives the title and metadata, and returns the main action's label for screen readers. */
  formatLabel: (description: string) => string;
  /** Shown at the end of the card, as part of the main action. */
  indicator: ReactNode;
  /** A 44-point control of its own, shown before a 44-point `indicator`. */
  secondaryAction?: ReactNode;
  onPress: () => void;
}

export function ResultCard({
  result,
  formatLabel,
  indicator,
  secondaryAction,
  onPress,
}: ResultCardProps) {
  const metadata = describeSubject(result);
  return (
    <Card className="justify-center p-0">
      <Pressable
        role="button"
        aria-label={formatLabel(`${result.title}, ${metadata}`)}
        className="flex-row items-center p-2 active:opacity-60"
        onPress={onPress}
      >
        <Cover subject={result} width={44} />
        <View className="flex-1 pl-3">
          <Text variant="cardTitle" numberOfLines={2}>
            {result.title}
          </Text>
          <Text variant="metadata" numberOfLines={2}>
            {metadata}
          </Text>
        </View>
        {secondaryAction ? <View className="w-10" /> : null}
        {indicator}
      </Pressable>
      {secondaryAction ? <View className="absolute right-[52px]">{secondaryAction}</View> : null}
    </Card>
  );
}
