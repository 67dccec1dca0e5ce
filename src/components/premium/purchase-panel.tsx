import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ErrorText } from '@/components/common/error-text';
import { Button } from '@/components/ui/button';
import { Text } from '@/components/ui/text';
import { usePaywall } from '@/contexts/paywall-context';
import { useToast } from '@/contexts/toast-context';
import { useBillingStatus, usePurchase } from '@/hooks/premium/use-billing';

export function PurchasePanel() {
  const { t } = useTranslation(['premium', 'common']);
  const { completePaywall } = usePaywall();
  const { showToast } = useToast();
  const billingStatus = useBillingStatus();
  const purchase = usePurchase();
  const offer = billingStatus.data?.isAvailable ? billingStatus.data : null;

  async function startPurchase(action: 'purchase' | 'restore'): Promise<void> {
    if ((await purchase.mutateAsync(action)) !== 'purchased') return;
    showToast({ message: t('paywall.outcomes.purchased') });
    completePaywall();
  }

  if (!offer && !billingStatus.isPending) {
    return (
      <View className="gap-3">
        <ErrorText>{t('paywall.outcomes.unavailable')}</ErrorText>
        <Button
          variant="outline"
          label={t('common:actions.retry')}
          isLoading={billingStatus.isFetching}
          onPress={() => void billingStatus.refetch()}
        />
      </View>
    );
  }

  const runningAction = purchase.isPending ? purchase.variables : null;
  const outcome = purchase.data;
  return (
    <View className="gap-1">
      {outcome && outcome !== 'purchased' && (
        <ErrorText>{t(`paywall.outcomes.${outcome}`)}</ErrorText>
      )}
      <Text variant="smallStrong" className="min-h-7 text-center">
        {offer && t(`paywall.price.${offer.period}`, { price: offer.price })}
      </Text>
      <Button
        size="large"
        label={t('paywall.buy')}
        isLoading={!offer || runningAction === 'purchase'}
        disabled={runningAction === 'restore'}
        onPress={() => void startPurchase('purchase')}
      />
      <Button
        variant="link"
        label={t('paywall.restore')}
        isLoading={runningAction === 'restore'}
        disabled={!offer || runningAction === 'purchase'}
        onPress={() => void startPurchase('restore')}
      />
    </View>
  );
}
