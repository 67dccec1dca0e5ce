import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { BackButton } from '@/components/common/back-button';
import { Screen } from '@/components/common/screen';
import { ScreenHeader } from '@/components/common/screen-header';
import { ScreenScrollView } from '@/components/common/screen-scroll-view';
import { CoverFan } from '@/components/cover/cover-fan';
import { PurchasePanel } from '@/components/premium/purchase-panel';
import { TierTable } from '@/components/premium/tier-table';
import { Button } from '@/components/ui/button';
import { Text } from '@/components/ui/text';
import { usePaywall } from '@/contexts/paywall-context';
import { useIsPremium, useUser } from '@/contexts/session-context';
import { formatDate } from '@/lib/format';

const COVERS = [
  { category: 'movie', paletteIndex: 3 },
  { category: 'place', paletteIndex: 1 },
  { category: 'book', paletteIndex: 4 },
] as const;

/** On a shorter phone the covers would push the comparison out of view. */
const MIN_COVERS_WINDOW_HEIGHT = 700;

export function PaywallScreen() {
  const { t } = useTranslation('premium');
  const insets = useSafeAreaInsets();
  const { premiumUntil } = useUser();
  const isPremium = useIsPremium();
  const { completePaywall } = usePaywall();
  const hasCovers = useWindowDimensions().height >= MIN_COVERS_WINDOW_HEIGHT;
  const closeButton = <BackButton kind="close" />;

  return (
    <Screen>
      <View className="flex-1">
        {hasCovers ? (
          <View className="absolute left-4 top-2 z-10">{closeButton}</View>
        ) : (
          <ScreenHeader title={t('paywall.title')} left={closeButton} />
        )}
        <ScreenScrollView>
          <View className="gap-0.5">
            {hasCovers && (
              <View className="items-center gap-2.5 pt-6">
                <CoverFan covers={COVERS} coverWidth={72} />
                <Text role="heading" variant="title" className="text-center">
                  {t('paywall.title')}
                </Text>
              </View>
            )}
            <Text className="text-center text-muted-foreground">
              {isPremium && premiumUntil
                ? t('paywall.activeUntil', { date: formatDate(premiumUntil) })
                : t('paywall.tagline')}
            </Text>
          </View>
          <TierTable />
          <Text variant="metadata" className="text-center">
            {t('paywall.afterLapse')}
          </Text>
        </ScreenScrollView>
      </View>
      <View
        className="border-t border-border px-4 pt-3"
        style={{ paddingBottom: Math.max(insets.bottom, 8) }}
      >
        {isPremium ? (
          <Button size="large" label={t('paywall.continue')} onPress={completePaywall} />
        ) : (
          <PurchasePanel />
        )}
      </View>
    </Screen>
  );
}
