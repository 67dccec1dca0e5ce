import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import type { PressableProps } from 'react-native';

import type { Item } from '@/domain/records';
import { useRecommenders, useSeasons } from '@/hooks/use-library';
import { formatRating, joinMetadata } from '@/lib/format';

export interface ItemCardProps {
  item: Item;
  /** Undefined outside selection mode. */
  isSelected?: boolean;
  onToggleSelected?: (itemId: string) => void;
}

/** The text and press behavior that the list and grid cards share. */
export function useItemCard({ item, isSelected, onToggleSelected }: ItemCardProps) {
  const { t } = useTranslation(['library', 'common']);
  const navigation = useNavigation();
  const seasons = useSeasons(item.id);
  const recommenders = useRecommenders(item);

  const names = [...new Set(recommenders.flatMap(({ person }) => person?.name ?? []))];
  const [firstName] = names;
  const featured = recommenders.find(({ person }) => person) ?? recommenders[0];
  const summary = joinMetadata([
    t(`common:category.${item.category}`),
    item.category === 'place' ? item.address : item.year,
  ]);
  const rating = item.rating === null ? null : formatRating(item.rating);
  const doneSeasonCount = seasons.filter((season) => season.done).length;
  const seasonProgress =
    doneSeasonCount > 0 && doneSeasonCount < seasons.length
      ? t('card.seasonProgress', { done: doneSeasonCount, count: seasons.length })
      : null;

  const toggleSelected = onToggleSelected && (() => onToggleSelected(item.id));
  const label = [
    item.title,
    summary,
    rating && t('card.rating', { rating }),
    seasonProgress,
    firstName && t('card.from', { names: names.join(', ') }),
  ]
    .filter(Boolean)
    .join(', ');
  const pressableProps: PressableProps =
    isSelected === undefined
      ? {
          role: 'button',
          onPress: () => navigation.navigate('ItemDetail', { itemId: item.id }),
          onLongPress: toggleSelected,
        }
      : { role: 'checkbox', 'aria-checked': isSelected, onPress: toggleSelected };

  return {
    summary,
    rating,
    seasonProgress,
    firstName,
    recommenderLabel:
      names.length > 1
        ? t('card.nameAndOthers', { name: firstName, count: names.length - 1 })
        : firstName,
    reason: featured?.reason,
    pressableProps: { label, ...pressableProps },
  };
}
