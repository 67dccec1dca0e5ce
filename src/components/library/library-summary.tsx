import ArrowDownUp from 'lucide-react-native/icons/arrow-down-up';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';

import { OptionSheet } from '@/components/common/option-sheet';
import { Icon } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import { useSheets } from '@/contexts/sheet-context';
import { SORT_ORDERS } from '@/domain/library-query';
import { useLibrary } from '@/hooks/use-library';
import { usePreference } from '@/hooks/use-preference';
import { formatNumber } from '@/lib/format';

/** The counts of the listed items, and the sort order. */
export function LibrarySummary({ itemIds }: { itemIds: readonly string[] }) {
  const { t } = useTranslation('library');
  const { showSheet } = useSheets();
  const [sortOrder, setSortOrder] = usePreference('librarySort');
  const items = useLibrary((library) => library.items);
  const doneCount = itemIds.filter((itemId) => items.get(itemId)?.status === 'done').length;

  function chooseSortOrder(): void {
    const options = SORT_ORDERS.map((value) => ({ value, label: t(`sort.${value}`) }));
    showSheet(
      <OptionSheet
        title={t('sort.title')}
        options={options}
        value={sortOrder}
        onSelect={setSortOrder}
      />,
    );
  }

  return (
    <View className="flex-row items-center justify-between gap-3 px-4">
      <Text maxFontSizeMultiplier={1.3} variant="metadata" className="shrink">
        <Text maxFontSizeMultiplier={1.3} variant="metadataStrong">
          {formatNumber(itemIds.length - doneCount)}
        </Text>{' '}
        {t('summary', { doneCount })}
      </Text>
      <Pressable
        role="button"
        aria-label={t('sort.button', { order: t(`sort.${sortOrder}`) })}
        onPress={chooseSortOrder}
        className="min-h-11 shrink flex-row items-center gap-1 active:opacity-60"
      >
        <Icon icon={ArrowDownUp} size={14} color="muted-foreground" />
        <Text
          maxFontSizeMultiplier={1.3}
          variant="metadataStrong"
          className="shrink text-muted-foreground"
        >
          {t(`sort.${sortOrder}`)}
        </Text>
      </Pressable>
    </View>
  );
}
