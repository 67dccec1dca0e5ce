import ChartColumn from 'lucide-react-native/icons/chart-column';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Heart from 'lucide-react-native/icons/heart';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { BackButton } from '@/components/common/back-button';
import { EmptyState } from '@/components/common/empty-state';
import { Screen } from '@/components/common/screen';
import { ScreenHeader } from '@/components/common/screen-header';
import { ScreenScrollView } from '@/components/common/screen-scroll-view';
import { MonthlyChart } from '@/components/stats/monthly-chart';
import { StatTile } from '@/components/stats/stat-tile';
import { TopRecommenders } from '@/components/stats/top-recommenders';
import { SegmentedControl } from '@/components/ui/segmented-control';
import { getStats, STATS_RANGES, type StatsRange } from '@/domain/stats';
import { useLibrary } from '@/hooks/use-library';

export function StatsScreen() {
  const { t } = useTranslation('premium');
  const [range, setRange] = useState<StatsRange>('sixMonths');
  const library = useLibrary((snapshot) => snapshot);
  const stats = useMemo(() => getStats(library, range), [library, range]);

  return (
    <Screen>
      <ScreenHeader title={t('stats.title')} left={<BackButton />} />
      <ScreenScrollView>
        <SegmentedControl
          options={STATS_RANGES.map((value) => ({ value, label: t(`stats.ranges.${value}`) }))}
          value={range}
          onChange={setRange}
        />
        {stats.finishedCount === 0 ? (
          <EmptyState
            icon={ChartColumn}
            title={t(`stats.emptyTitles.${range}`)}
            message={t('stats.emptyMessage')}
          />
        ) : (
          <>
            <View className="flex-row flex-wrap gap-3">
              <StatTile
                icon={CircleCheck}
                label={t('stats.finished')}
                count={stats.finishedCount}
              />
              <StatTile icon={Heart} label={t('stats.loved')} count={stats.lovedCount} />
            </View>
            <MonthlyChart months={stats.months} showsYears={range === 'allTime'} />
            {stats.topRecommenders.length > 0 && (
              <TopRecommenders entries={stats.topRecommenders} />
            )}
          </>
        )}
      </ScreenScrollView>
    </Screen>
  );
}
