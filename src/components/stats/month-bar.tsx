import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Text } from '@/components/ui/text';
import { CATEGORIES } from '@/domain/categories';
import type { MonthStats } from '@/domain/stats';
import { formatDate, formatNumber } from '@/lib/format';
import { CHART_COLORS } from '@/lib/theme';

const MAX_BAR_HEIGHT = 136;
const MIN_BAR_HEIGHT = 4;
const TOTAL_LABEL_HEIGHT = 28;

interface MonthBarProps {
  stats: MonthStats;
  maxTotal: number;
  width: number;
  showsYear: boolean;
}

export function MonthBar({
  stats: { month, total, counts },
  maxTotal,
  width,
  showsYear,
}: MonthBarProps) {
  const { t } = useTranslation();
  const segments = CATEGORIES.flatMap((category) =>
    counts[category] ? { category, count: counts[category] } : [],
  );
  const label = [
    `${formatDate(month, { month: 'long', year: 'numeric' })}: ${t('itemCount', { count: total })}`,
    ...segments.map(
      ({ category, count }) => `${t(`categories.${category}`)} ${formatNumber(count)}`,
    ),
  ].join(', ');

  return (
    <View accessible role="img" aria-label={label} className="items-center" style={{ width }}>
      <View
        className="items-center justify-end gap-1"
        style={{ height: MAX_BAR_HEIGHT + TOTAL_LABEL_HEIGHT }}
      >
        <Text variant="metadataStrong" maxFontSizeMultiplier={1.2}>
          {total > 0 && formatNumber(total)}
        </Text>
        <View
          className="flex-col-reverse gap-0.5 overflow-hidden rounded-lg"
          style={{
            width: Math.min(38, width - 10),
            height: Math.max(MIN_BAR_HEIGHT, (total / maxTotal) * MAX_BAR_HEIGHT),
          }}
        >
          {total === 0 && <View className="flex-1 bg-secondary" />}
          {segments.map(({ category, count }) => (
            <View key={category} style={{ flex: count, backgroundColor: CHART_COLORS[category] }} />
          ))}
        </View>
      </View>
      <Text variant="metadata" numberOfLines={1} maxFontSizeMultiplier={1.2} className="pt-1">
        {formatDate(month, { month: 'short' })}
      </Text>
      {showsYear && (
        <Text variant="metadata" maxFontSizeMultiplier={1.2} className="text-[11px] leading-[14px]">
          {formatDate(month, { year: 'numeric' })}
        </Text>
      )}
    </View>
  );
}
