import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { IconTile } from '@/components/ui/icon-tile';
import { Text } from '@/components/ui/text';

interface EmptyStateProps {
  title: string;
  message: string;
  icon?: LucideIcon;
  /** Shown in place of an icon, typically a CoverFan. */
  illustration?: ReactNode;
  /** Buttons that say what to do next. */
  children?: ReactNode;
}

export function EmptyState({ title, message, icon, illustration, children }: EmptyStateProps) {
  return (
    <View className="items-center gap-5 px-4 py-10">
      {illustration}
      {icon && <IconTile icon={icon} size={64} />}
      <View className="max-w-[320px] gap-1.5">
        <Text role="heading" variant="header" className="text-center">
          {title}
        </Text>
        <Text className="text-center text-muted-foreground">{message}</Text>
      </View>
      {children && (
        <View className="flex-row flex-wrap justify-center gap-2 self-stretch">{children}</View>
      )}
    </View>
  );
}
