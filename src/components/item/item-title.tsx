import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Text } from '@/components/ui/text';
import type { Item } from '@/domain/records';
import { formatRating, joinMetadata } from '@/lib/format';

const LONG_TITLE_LENGTH = 60;

/** The top of the detail panel. The rating badge straddles the panel's edge. */
export function ItemTitle({ item }: { item: Item }) {
  const { t } = useTranslation(['item', 'common']);
  return (
    <View className="pt-7">
      <Text
        role="heading"
        selectable
        variant={item.title.length > LONG_TITLE_LENGTH ? 'section' : 'title'}
      >
        {item.title}
      </Text>
      <Text variant="small" className="text-muted-foreground">
        {joinMetadata([
          t(`common:category.${item.category}`),
          item.year,
          item.creator,
          item.address,
        ])}
      </Text>
      {item.rating !== null && (
        <View
          accessible
          role="img"
          aria-label={t('rating.label', { rating: formatRating(item.rating) })}
          className="absolute -top-7 right-2 h-14 w-14 items-center justify-center rounded-full border-[3px] border-background bg-primary"
        >
          <Text
            allowFontScaling={false}
            variant="cardTitle"
            className="font-body-bold text-primary-foreground"
          >
            {formatRating(item.rating)}
          </Text>
        </View>
      )}
    </View>
  );
}
