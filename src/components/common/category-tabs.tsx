import Lock from 'lucide-react-native/icons/lock';
import { useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, useWindowDimensions, View } from 'react-native';

import { Chip } from '@/components/ui/chip';
import { CATEGORIES } from '@/domain/categories';
import { isCategoryLocked } from '@/domain/entitlements';
import type { Category } from '@/domain/records';
import { CATEGORY_ICONS } from '@/lib/category-icons';

interface CategoryTabsProps {
  /** Null is the All tab. */
  value: Category | null;
  onChange: (category: Category | null) => void;
  isPremium: boolean;
}

/** Spans the full screen width. A locked tab still calls `onChange`, so it can lead to the paywall. */
export function CategoryTabs({ value, onChange, isPremium }: CategoryTabsProps) {
  const { t } = useTranslation();
  const scrollRef = useRef<ScrollView>(null);
  const { width: windowWidth } = useWindowDimensions();
  const [tabCenters, setTabCenters] = useState<Partial<Record<Category, number>>>({});
  const selectedCenter = (value && tabCenters[value]) ?? 0;

  useEffect(() => {
    scrollRef.current?.scrollTo({ x: Math.max(0, selectedCenter - windowWidth / 2) });
  }, [selectedCenter, windowWidth]);

  return (
    <View role="tablist">
      <ScrollView
        ref={scrollRef}
        horizontal
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
        contentContainerClassName="gap-1.5 px-4"
      >
        <Chip
          role="tab"
          label={t('allCategories')}
          isSelected={value === null}
          onPress={() => onChange(null)}
        />
        {CATEGORIES.map((category) => {
          const label = t(`categories.${category}`);
          const isLocked = isCategoryLocked(category, isPremium);
          return (
            <Chip
              key={category}
              role="tab"
              label={label}
              aria-label={isLocked ? t('lockedLabel', { label }) : label}
              icon={isLocked ? Lock : CATEGORY_ICONS[category]}
              isSelected={value === category}
              onPress={() => onChange(category)}
              onLayout={({ nativeEvent: { layout } }) =>
                setTabCenters((centers) => ({
                  ...centers,
                  [category]: layout.x + layout.width / 2,
                }))
              }
            />
          );
        })}
      </ScrollView>
    </View>
  );
}
