import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Card } from '@/components/ui/card';
import { Skeleton } from '@/components/ui/skeleton';

export function InboxSkeleton({ cardCount }: { cardCount: number }) {
  const { t } = useTranslation();
  return (
    <View accessible role="progressbar" aria-label={t('loading')} className="gap-3">
      {Array.from({ length: cardCount }, (_, index) => (
        <Card key={index} className="gap-3 p-3.5">
          <View className="flex-row items-center gap-2">
            <Skeleton className="h-7 w-7 rounded-full" />
            <Skeleton className="h-3 w-36" />
          </View>
          <View className="flex-row gap-3">
            <Skeleton className="h-24 w-16" />
            <View className="flex-1 gap-2.5 pt-1">
              <Skeleton className="h-4 w-3/5" />
              <Skeleton className="h-3 w-2/5" />
              <Skeleton className="h-4 w-4/5" />
            </View>
          </View>
          <Skeleton className="h-11 rounded-full" />
        </Card>
      ))}
    </View>
  );
}
