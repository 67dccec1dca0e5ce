import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Text } from '@/components/ui/text';

interface ScreenHeaderProps {
  title: string;
  left?: ReactNode;
  right?: ReactNode;
}

export function ScreenHeader({ title, left, right }: ScreenHeaderProps) {
  return (
    <View className="min-h-[60px] flex-row items-center gap-2 px-4 py-2">
      <View className="min-w-11 items-start">{left}</View>
      <Text
        role="heading"
        variant="header"
        numberOfLines={1}
        maxFontSizeMultiplier={1.4}
        className="flex-1 text-center"
      >
        {title}
      </Text>
      <View className="min-w-11 items-end">{right}</View>
    </View>
  );
}
