import { View } from 'react-native';

import { Text } from '@/components/ui/text';

interface SheetTitleProps {
  title: string;
  message?: string;
}

export function SheetTitle({ title, message }: SheetTitleProps) {
  return (
    <View className="gap-1">
      <Text role="heading" aria-live="polite" variant="section" numberOfLines={3}>
        {title}
      </Text>
      {message ? <Text className="text-muted-foreground">{message}</Text> : null}
    </View>
  );
}
