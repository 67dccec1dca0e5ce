import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Unlink from 'lucide-react-native/icons/unlink';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { DashedAction } from '@/components/capture/dashed-action';
import { ResultCard } from '@/components/capture/result-card';
import { ResultStatus } from '@/components/capture/result-status';
import { SearchFeedback } from '@/components/capture/search-feedback';
import { CategoryTabs } from '@/components/common/category-tabs';
import { ScreenScrollView } from '@/components/common/screen-scroll-view';
import { SearchField } from '@/components/common/search-field';
import { Icon } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import { useIsPremium } from '@/contexts/session-context';
import { toSingleLine } from '@/domain/capture/text';
import type { Category, Item } from '@/domain/records';
import { useCatalogSearch } from '@/hooks/capture/use-catalog-search';
import { useChangeMatch } from '@/hooks/capture/use-change-match';

/** Searches the catalog for the entry that `item` should take its details from. */
export function MatchSearch({ item }: { item: Item }) {
  const { t } = useTranslation('capture', { keyPrefix: 'findDetails' });
  const isPremium = useIsPremium();
  const [text, setText] = useState(item.title);
  const [category, setCategory] = useState<Category | null>(item.category);
  const { status, results, retry } = useCatalogSearch({
    queries: [toSingleLine(text)].filter(Boolean),
    category,
  });
  const { chooseEntry, removeEntry } = useChangeMatch(item);

  return (
    <>
      <View className="gap-1.5 pb-1.5">
        <SearchField
          className="px-4"
          label={t('fieldLabel')}
          placeholder={t('fieldLabel')}
          value={text}
          onChangeText={setText}
        />
        <CategoryTabs value={category} isPremium={isPremium} onChange={setCategory} />
      </View>
      <ScreenScrollView keyboardDismissMode="on-drag" contentContainerStyle={{ gap: 8 }}>
        {status === 'idle' || results.length > 0 ? (
          <Text variant="metadata" className="px-1">
            {t(status === 'idle' ? 'idleMessage' : 'message')}
          </Text>
        ) : (
          <SearchFeedback screen="findDetails" status={status} onRetry={retry} />
        )}
        {results.map((result) => {
          const isCurrent = result.id === item.externalId;
          return (
            <ResultCard
              key={result.id}
              result={result}
              formatLabel={(description) =>
                t(isCurrent ? 'currentLabel' : 'choose', { description })
              }
              indicator={
                isCurrent ? (
                  <ResultStatus label={t('current')} />
                ) : (
                  <Icon icon={ChevronRight} color="muted-foreground" />
                )
              }
              onPress={() => void chooseEntry(result)}
            />
          );
        })}
        {item.externalId && (
          <DashedAction
            icon={Unlink}
            title={t('remove')}
            hint={t('removeHint')}
            onPress={() => void removeEntry()}
          />
        )}
      </ScreenScrollView>
    </>
  );
}
