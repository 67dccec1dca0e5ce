import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Text } from '@/components/ui/text';

/** Longer titles, such as the name of a list or folder, do not fit one line on a narrow phone. */
const MAX_SINGLE_LINE_LENGTH = 14;

interface ScreenHeaderProps {
  title: string;
  left?: ReactNode;
  right?: ReactNode;
}

export function ScreenHeader({ title, left, right }: ScreenHeaderProps) {
  const isLong = title.length > MAX_SINGLE_LINE_LENGTH;
  return (
    <View className="min-h-[60px] flex-row items-center gap-2 px-4 py-2">
      <View className="min-w-11 items-start">{left}</View>
      <Text
        role="heading"
        variant={isLong ? 'section' : 'header'}
        numberOfLines={isLong ? 2 : 1}
        maxFontSizeMultiplier={1.4}
        className="min-w-0 flex-1 text-center"
      >
        {title}
      </Text>
      <View className="min-w-11 items-end">{right}</View>
    </View>
  );
}
