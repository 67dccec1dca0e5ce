import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { Pressable, View } from 'react-native';

import { IconTile } from '@/components/ui/icon-tile';
import { Text } from '@/components/ui/text';

interface DashedActionProps {
  icon: LucideIcon;
  title: string;
  hint: string;
  /** A field that the action reads, shown inside the same border. */
  children?: ReactNode;
  onPress: () => void;
}

/** The alternative to choosing one of the search results. */
export function DashedAction({ icon, title, hint, children, onPress }: DashedActionProps) {
  return (
    <View className="rounded-2xl border border-dashed border-control-outline">
      <Pressable
        role="button"
        aria-label={title}
        accessibilityHint={hint}
        className="flex-row items-center gap-3 p-3 active:opacity-60"
        onPress={onPress}
      >
        <IconTile icon={icon} />
        <View className="flex-1">
          <Text variant="smallStrong" numberOfLines={3}>
            {title}
          </Text>
          <Text variant="metadata">{hint}</Text>
        </View>
      </Pressable>
      {children}
    </View>
  );
}
