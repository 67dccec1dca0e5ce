import { useNavigation } from '@react-navigation/native';
import type { TFunction } from 'i18next';
import Shuffle from 'lucide-react-native/icons/shuffle';
import Sparkles from 'lucide-react-native/icons/sparkles';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { EmptyState } from '@/components/common/empty-state';
import { Cover } from '@/components/cover/cover';
import { Button } from '@/components/ui/button';
import { Icon } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import { useCurrentSheet } from '@/contexts/sheet-context';
import { getRecommenders } from '@/domain/recommenders';
import type { Item } from '@/domain/records';
import { pickSuggestion, type Suggestion } from '@/domain/suggestions';
import { useGetLibrary } from '@/hooks/use-library';
import { formatRating, formatTimeAgo, joinMetadata } from '@/lib/format';

function describeReason(t: TFunction<['library', 'common']>, { item, reason }: Suggestion): string {
  const timeAgo = formatTimeAgo(item.createdAt);
  switch (reason.type) {
    case 'severalRecommenders':
      return t('suggestion.severalRecommenders', {
        name: reason.person.name,
        count: reason.otherCount,
      });
    case 'trackRecord':
      return t('suggestion.trackRecord', { name: reason.person.name, ...reason.trackRecord });
    case 'recommender':
      return t('suggestion.recommender', { name: reason.person.name, timeAgo });
    case 'rating':
      return t('suggestion.rating', { rating: formatRating(reason.rating) });
    case 'age':
      return t('suggestion.age', { timeAgo });
  }
}

/** Suggests one of `candidates` and says why. None repeats until all have been shown. */
export function SuggestionSheet({ candidates }: { candidates: readonly Item[] }) {
  const { t } = useTranslation(['library', 'common']);
  const navigation = useNavigation();
  const { closeSheet } = useCurrentSheet();
  const getLibrary = useGetLibrary();
  const [{ pool, suggestion }, setDraw] = useState(() => drawFrom(candidates));

  function drawFrom(items: readonly Item[]) {
    return { pool: items, suggestion: pickSuggestion(getLibrary(), items) };
  }

  if (!suggestion) {
    return (
      <EmptyState
        icon={Shuffle}
        title={t('suggestion.emptyTitle')}
        message={t('suggestion.emptyMessage')}
      >
        <Button variant="outline" label={t('common:actions.close')} onPress={closeSheet} />
      </EmptyState>
    );
  }

  const { item } = suggestion;
  const quotedReason = getRecommenders(getLibrary(), item).find(({ reason }) => reason)?.reason;

  function drawAgain(): void {
    setDraw(
      drawFrom((pool.length > 1 ? pool : candidates).filter((candidate) => candidate !== item)),
    );
  }

  function openItem(): void {
    closeSheet();
    navigation.navigate('ItemDetail', { itemId: item.id });
  }

  return (
    <>
      <View className="flex-row items-center gap-4">
        <Cover subject={item} width={104} isRaised />
        <View className="flex-1 gap-1">
          <Text variant="label">{t('suggestion.title')}</Text>
          <Text role="heading" aria-live="polite" variant="header" numberOfLines={3}>
            {item.title}
          </Text>
          <Text variant="metadata" numberOfLines={2}>
            {joinMetadata([t(`common:category.${item.category}`), item.year, item.creator])}
          </Text>
          {quotedReason ? (
            <Text variant="quote" numberOfLines={3}>
              {t('common:quote', { text: quotedReason })}
            </Text>
          ) : null}
        </View>
      </View>
      <View className="mt-1 flex-row items-center gap-2.5 rounded-2xl bg-primary-soft px-4 py-3">
        <Icon icon={Sparkles} color="primary" size={18} />
        <Text variant="smallStrong" className="flex-1 text-primary">
          {describeReason(t, suggestion)}
        </Text>
      </View>
      <View className="flex-row gap-2">
        {candidates.length > 1 && (
          <Button
            className="flex-1"
            size="large"
            variant="outline"
            icon={Shuffle}
            label={t('suggestion.another')}
            onPress={drawAgain}
          />
        )}
        <Button className="flex-1" size="large" label={t('suggestion.open')} onPress={openItem} />
      </View>
    </>
  );
}
