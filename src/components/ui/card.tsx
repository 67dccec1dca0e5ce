import { View, type ViewProps } from 'react-native';

import { cn } from '@/lib/cn';

export const CARD_CLASS_NAME = 'rounded-2xl border border-border bg-card';

export function Card({ className, ...props }: ViewProps) {
  return <View className={cn(CARD_CLASS_NAME, 'p-4', className)} {...props} />;
}
