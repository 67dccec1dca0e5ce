import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import type { ScreenProps } from '@/app/navigation/routes';
import { MissingRecord } from '@/components/common/missing-record';
import { ItemHeader } from '@/components/item/item-header';
import { HERO_HEIGHT, ItemHero } from '@/components/item/item-hero';
import { ItemMenu } from '@/components/item/item-menu';
import { ItemPanel } from '@/components/item/item-panel';
import { useSheets } from '@/contexts/sheet-context';
import { useItem } from '@/hooks/use-library';
import { GUTTER } from '@/lib/theme';

/** The scroll offset at which the panel's rating badge reaches the header. */
const OPAQUE_HEADER_OFFSET = HERO_HEIGHT - 116;

export function ItemDetailScreen({ route }: ScreenProps<'ItemDetail'>) {
  const insets = useSafeAreaInsets();
  const { t } = useTranslation('item');
  const { showSheet } = useSheets();
  const item = useItem(route.params.itemId);
  const [isScrolled, setIsScrolled] = useState(false);
  if (!item) return <MissingRecord title={t('missing')} />;

  return (
    <View className="flex-1 bg-background">
      <ItemHeader
        title={item.title}
        isOpaque={isScrolled}
        onOpenMenu={() => showSheet(<ItemMenu item={item} />)}
      />
      <ScrollView
        scrollEventThrottle={32}
        onScroll={({ nativeEvent }) =>
          setIsScrolled(nativeEvent.contentOffset.y > OPAQUE_HEADER_OFFSET)
        }
        contentContainerStyle={{ paddingBottom: insets.bottom + GUTTER }}
      >
        <ItemHero item={item} />
        <ItemPanel item={item} />
      </ScrollView>
    </View>
  );
}
