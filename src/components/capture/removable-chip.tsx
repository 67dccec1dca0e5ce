import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { Pressable, View } from 'react-native';

import { Icon } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';

interface RemovableChipProps {
  text: string;
  /** For screen readers; it names the removal. */
  label: string;
  leading: ReactNode;
  onRemove: () => void;
}

export function RemovableChip({ text, label, leading, onRemove }: RemovableChipProps) {
  return (
    <Pressable
      role="button"
      aria-label={label}
      className="max-w-[240px] py-1 active:opacity-70"
      onPress={onRemove}
    >
      <View className="min-h-9 flex-row items-center gap-1.5 rounded-full border border-primary bg-primary-soft py-1 pl-1.5 pr-3">
        <View className="w-6 items-center">{leading}</View>
        <Text variant="metadataStrong" numberOfLines={1} className="shrink text-primary">
          {text}
        </Text>
        <Icon icon={X} color="primary" size={15} />
      </View>
    </Pressable>
  );
}
