import type { LucideIcon } from 'lucide-react-native';
import { View } from 'react-native';

import { Icon } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import { useAnnouncement } from '@/hooks/use-announcement';

interface NoticeProps {
  icon: LucideIcon;
  title?: string;
  message: string;
}

/** An inline explanation of why something cannot be sent or loaded right now. */
export function Notice({ icon, title, message }: NoticeProps) {
  useAnnouncement(title ?? message);
  return (
    <View role="alert" className="flex-row items-center gap-3 rounded-2xl bg-secondary px-4 py-3">
      <Icon icon={icon} color="muted-foreground" size={18} />
      <View className="flex-1">
        {title ? <Text variant="smallStrong">{title}</Text> : null}
        <Text variant={title ? 'metadata' : 'small'}>{message}</Text>
      </View>
    </View>
  );
}
