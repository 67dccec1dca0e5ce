import MessageCirclePlus from 'lucide-react-native/icons/message-circle-plus';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';

import { AddRecommenderSheet } from '@/components/capture/add-recommender-sheet';
import { Avatar } from '@/components/ui/avatar';
import { Button } from '@/components/ui/button';
import { ListRow } from '@/components/ui/list-row';
import { RowGroup } from '@/components/ui/row-group';
import { Text } from '@/components/ui/text';
import { useSheets } from '@/contexts/sheet-context';
import type { Recommender } from '@/domain/recommenders';
import type { Item } from '@/domain/records';
import { useEditGuard } from '@/hooks/item/use-edit-guard';
import { useLibrary, useRecommenders } from '@/hooks/use-library';
import { cn } from '@/lib/cn';
import { formatTimeAgo } from '@/lib/format';

/** Who recommended the item and why. Pressing an entry edits it. */
export function RecommenderCard({ item }: { item: Item }) {
  const { t } = useTranslation(['item', 'common']);
  const { showSheet } = useSheets();
  const guardEdit = useEditGuard(item);
  const recommenders = useRecommenders(item);
  const notes = useLibrary((library) => library.recommenderNotes);
  const openEditor = (recommender?: Recommender) =>
    guardEdit(() => showSheet(<AddRecommenderSheet itemId={item.id} recommender={recommender} />));

  if (recommenders.length === 0) {
    return (
      <RowGroup>
        <ListRow
          icon={MessageCirclePlus}
          title={t('recommenders.emptyTitle')}
          subtitle={t('recommenders.emptyMessage')}
          className="py-3"
          onPress={openEditor()}
        />
      </RowGroup>
    );
  }
  return (
    <RowGroup>
      {recommenders.map((recommender, index) => {
        const { noteId, person, reason } = recommender;
        const isLast = index === recommenders.length - 1;
        const name = person?.name ?? t('recommenders.unknownPerson');
        return (
          <View key={noteId ?? item.id} className="py-1">
            {reason ? (
              <Pressable
                role="button"
                aria-label={reason}
                onPress={openEditor(recommender)}
                className="pt-2.5 active:opacity-60"
              >
                <Text variant="quote">{t('common:quote', { text: reason })}</Text>
              </Pressable>
            ) : null}
            <View className="flex-row flex-wrap items-center justify-between gap-x-2">
              <Pressable
                role="button"
                aria-label={t('recommenders.edit', { name })}
                onPress={openEditor(recommender)}
                className="min-h-11 shrink flex-row items-center gap-2 active:opacity-60"
              >
                {person && <Avatar name={person.name} />}
                <Text
                  variant="metadataStrong"
                  numberOfLines={1}
                  className={cn('shrink', !person && 'text-muted-foreground')}
                >
                  {name}
                </Text>
                <Text variant="metadata">
                  {formatTimeAgo((notes.get(noteId ?? '') ?? item).createdAt)}
                </Text>
              </Pressable>
              {isLast && (
                <Button
                  variant="link"
                  label={t('recommenders.addAnother')}
                  onPress={openEditor()}
                />
              )}
            </View>
          </View>
        );
      })}
    </RowGroup>
  );
}
