import CircleCheck from 'lucide-react-native/icons/circle-check';
import type { ComponentProps, ReactNode } from 'react';
import { View } from 'react-native';

import { Cover } from '@/components/cover/cover';
import { Icon } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';

interface ItemSheetHeaderProps {
  subject: ComponentProps<typeof Cover>['subject'];
  /** What has just happened to the item: "Saved to Movies". */
  status: string;
  title: string;
  trailing?: ReactNode;
}

export function ItemSheetHeader({ subject, status, title, trailing }: ItemSheetHeaderProps) {
  return (
    <View className="flex-row items-center gap-3">
      <Cover subject={subject} width={44} />
      <View className="flex-1 gap-0.5">
        <View className="flex-row items-center gap-1">
          <Icon icon={CircleCheck} color="success" size={15} />
          <Text variant="metadataStrong" className="shrink text-success">
            {status}
          </Text>
        </View>
        <Text role="heading" aria-live="polite" variant="section" numberOfLines={2}>
          {title}
        </Text>
      </View>
      {trailing}
    </View>
  );
}
