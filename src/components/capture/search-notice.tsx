import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Card } from '@/components/ui/card';
import { IconTile } from '@/components/ui/icon-tile';
import { Text } from '@/components/ui/text';

interface SearchNoticeProps {
  icon: LucideIcon;
  title: string;
  message: string;
  /** A button under the message. */
  children?: ReactNode;
}

/** Shorter than an EmptyState, so that the action below it stays above the keyboard. */
export function SearchNotice({ icon, title, message, children }: SearchNoticeProps) {
  return (
    <Card className="flex-row gap-3 p-3">
      <IconTile icon={icon} />
      <View className="flex-1 items-start gap-2">
        <View accessible aria-live="polite" className="self-stretch">
          <Text role="heading" variant="heading">
            {title}
          </Text>
          <Text variant="metadata">{message}</Text>
        </View>
        {children}
      </View>
    </Card>
  );
}
