import WandSparkles from 'lucide-react-native/icons/wand-sparkles';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ItemActionBar } from '@/components/item/item-action-bar';
import { ItemDetails } from '@/components/item/item-details';
import { ItemTitle } from '@/components/item/item-title';
import { RecommenderCard } from '@/components/item/recommender-card';
import { SeasonsCard } from '@/components/item/seasons-card';
import { LockedNotice } from '@/components/premium/locked-notice';
import { Button } from '@/components/ui/button';
import { ListRow } from '@/components/ui/list-row';
import { PressableCard } from '@/components/ui/pressable-card';
import { RowGroup } from '@/components/ui/row-group';
import { Text } from '@/components/ui/text';
import { useIsPremium } from '@/contexts/session-context';
import { isItemLocked } from '@/domain/entitlements';
import type { Item } from '@/domain/records';
import { useEditGuard } from '@/hooks/item/use-edit-guard';
import { useItemActions } from '@/hooks/item/use-item-actions';
import { formatDate, joinMetadata } from '@/lib/format';

/** The rounded panel that overlaps the hero and holds everything known about the item. */
export function ItemPanel({ item }: { item: Item }) {
  const { t } = useTranslation('item');
  const { editNote, findDetails } = useItemActions(item);
  const guardEdit = useEditGuard(item);
  const isLocked = isItemLocked(item, useIsPremium());
  const isMatched = Boolean(item.externalId);

  return (
    <View className="-mt-7 gap-3 rounded-t-[28px] bg-background px-4">
      <ItemTitle item={item} />
      <ItemActionBar item={item} />
      {isLocked && <LockedNotice subject="places" />}
      <RecommenderCard item={item} />
      {item.note ? (
        <PressableCard
          label={t('note.edit', { note: item.note })}
          onPress={guardEdit(editNote)}
          className="gap-1.5 p-4"
        >
          <Text variant="label">{t('note.label')}</Text>
          <Text>{item.note}</Text>
        </PressableCard>
      ) : null}
      {item.category === 'tv' && <SeasonsCard item={item} />}
      {item.description ? (
        <Text selectable className="py-1 text-muted-foreground">
          {item.description}
        </Text>
      ) : null}
      {!isMatched && !isLocked && (
        <RowGroup>
          <ListRow
            icon={WandSparkles}
            title={t('findDetails')}
            subtitle={t('findDetailsHint')}
            className="py-3"
            onPress={findDetails}
          />
        </RowGroup>
      )}
      <ItemDetails item={item} />
      <View className="items-center">
        <Text variant="metadata" className="text-center">
          {joinMetadata([
            t('savedOn', { date: formatDate(item.createdAt) }),
            item.rating !== null &&
              item.ratingSource &&
              t('rating.source', { source: item.ratingSource }),
          ])}
        </Text>
        {isMatched && !isLocked && (
          <Button variant="link" label={t('wrongMatch')} onPress={findDetails} />
        )}
      </View>
    </View>
  );
}
