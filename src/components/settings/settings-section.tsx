import type { PropsWithChildren } from 'react';
import { View } from 'react-native';

import { Text } from '@/components/ui/text';

export function SettingsSection({ title, children }: PropsWithChildren<{ title: string }>) {
  return (
    <View className="gap-2 pt-2">
      <Text role="heading" variant="label" className="px-1">
        {title}
      </Text>
      {children}
    </View>
  );
}
