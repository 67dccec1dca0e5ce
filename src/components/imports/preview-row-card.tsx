import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { PreviewRow } from '@/api/imports';
import { Cover } from '@/components/cover/cover';
import { Card } from '@/components/ui/card';
import { CheckCircle } from '@/components/ui/check-circle';
import { Text } from '@/components/ui/text';
import { joinMetadata } from '@/lib/format';

export function PreviewRowCard({ row }: { row: PreviewRow }) {
  const { t } = useTranslation(['imports', 'common']);
  const detail = joinMetadata([
    t(`common:category.${row.category}`),
    row.creator ?? row.year,
    row.recommender && t('preview.from', { name: row.recommender }),
  ]);
  const state = row.isDone ? t(`common:doneState.${row.category}`) : t('preview.todo');
  return (
    <Card
      accessible
      role="listitem"
      aria-label={`${row.title}, ${detail}, ${state}`}
      className="flex-row items-center gap-3 p-2 pr-3"
    >
      <Cover subject={row} width={34} />
      <View className="flex-1">
        <Text variant="smallStrong" numberOfLines={2}>
          {row.title}
        </Text>
        <Text variant="metadata" numberOfLines={1}>
          {detail}
        </Text>
      </View>
      <CheckCircle isChecked={row.isDone} />
    </Card>
  );
}
