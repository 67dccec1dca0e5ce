import Plus from 'lucide-react-native/icons/plus';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { CheckCircle } from '@/components/ui/check-circle';
import { ListRow } from '@/components/ui/list-row';
import { Text } from '@/components/ui/text';
import { LIMITS } from '@/domain/limits';
import type { Item } from '@/domain/records';
import { setSeasonCount } from '@/domain/seasons';
import { useCheckOff } from '@/hooks/library/use-check-off';
import { useGetLibrary, useSeasons } from '@/hooks/use-library';
import { useUndoableEdits } from '@/hooks/use-undoable-edits';

const COLLAPSED_SEASON_COUNT = 8;

export function SeasonsCard({ item }: { item: Item }) {
  const { t } = useTranslation('item');
  const seasons = useSeasons(item.id);
  const { checkSeason } = useCheckOff();
  const getLibrary = useGetLibrary();
  const applyUndoableEdits = useUndoableEdits();
  const [isExpanded, setIsExpanded] = useState(false);

  const shownSeasons = isExpanded ? seasons : seasons.slice(0, COLLAPSED_SEASON_COUNT);
  const hasHiddenSeasons = shownSeasons.length < seasons.length;
  const nextNumber = (seasons.at(-1)?.number ?? 0) + 1;

  function addSeason(): void {
    setIsExpanded(true);
    applyUndoableEdits(
      setSeasonCount(getLibrary(), item, nextNumber),
      t('seasons.added', { number: nextNumber }),
    );
  }

  return (
    <Card className="pb-1">
      <View className="flex-row items-center justify-between">
        <Text role="heading" variant="heading">
          {t('seasons.title')}
        </Text>
        {seasons.length > 0 && (
          <Text variant="metadata">
            {t('seasons.progress', {
              done: seasons.filter((season) => season.done).length,
              total: seasons.length,
            })}
          </Text>
        )}
      </View>
      {shownSeasons.map(({ id, number, done }) => (
        <ListRow
          key={id}
          role="checkbox"
          aria-checked={done}
          title={t('seasons.season', { number })}
          trailing={<CheckCircle isChecked={done} />}
          className="min-h-12 border-b border-border"
          onPress={() => checkSeason(item, number, !done)}
        />
      ))}
      {hasHiddenSeasons && (
        <Button
          variant="link"
          className="self-start px-0"
          label={t('seasons.showAll', { total: seasons.length })}
          onPress={() => setIsExpanded(true)}
        />
      )}
      {!hasHiddenSeasons && nextNumber <= LIMITS.seasons && (
        <Button
          variant="link"
          className="self-start px-0"
          icon={Plus}
          label={t('seasons.add')}
          onPress={addSeason}
        />
      )}
    </Card>
  );
}
