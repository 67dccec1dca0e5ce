import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, View } from 'react-native';

import { MonthBar } from '@/components/stats/month-bar';
import { Card } from '@/components/ui/card';
import { Text } from '@/components/ui/text';
import { CATEGORIES } from '@/domain/categories';
import type { MonthStats } from '@/domain/stats';
import { CHART_COLORS } from '@/lib/theme';

/** The half bar shows that the chart scrolls. */
const MAX_VISIBLE_BAR_COUNT = 6.5;

/** Stacked bars that start scrolled to the current month. */
export function MonthlyChart({
  months,
  showsYears,
}: {
  months: MonthStats[];
  showsYears: boolean;
}) {
  const { t } = useTranslation(['premium', 'common']);
  const [chartWidth, setChartWidth] = useState(0);
  const maxTotal = Math.max(1, ...months.map(({ total }) => total));
  const barWidth = chartWidth / Math.min(months.length, MAX_VISIBLE_BAR_COUNT);

  return (
    <Card className="gap-3">
      <Text role="heading" variant="heading">
        {t('stats.monthly')}
      </Text>
      <FlatList
        horizontal
        inverted
        showsHorizontalScrollIndicator={false}
        data={[...months].reverse()}
        keyExtractor={({ month }) => month.toISOString()}
        onLayout={(event) => setChartWidth(event.nativeEvent.layout.width)}
        renderItem={({ item }) => (
          <MonthBar stats={item} maxTotal={maxTotal} width={barWidth} showsYear={showsYears} />
        )}
      />
      <View aria-hidden className="flex-row flex-wrap gap-x-3 gap-y-1">
        {CATEGORIES.filter((category) => months.some(({ counts }) => counts[category])).map(
          (category) => (
            <View key={category} className="flex-row items-center gap-1">
              <View
                className="h-2 w-2 rounded-full"
                style={{ backgroundColor: CHART_COLORS[category] }}
              />
              <Text variant="metadata">{t(`common:categories.${category}`)}</Text>
            </View>
          ),
        )}
      </View>
    </Card>
  );
}
