import { useNavigation } from '@react-navigation/native';
import Sparkles from 'lucide-react-native/icons/sparkles';
import { useTranslation } from 'react-i18next';

import { ListRow } from '@/components/ui/list-row';
import { useIsPremium, useUser } from '@/contexts/session-context';
import { formatDate } from '@/lib/format';

export function SubscriptionRow() {
  const { t } = useTranslation('settings');
  const navigation = useNavigation();
  const { premiumUntil } = useUser();
  const formerStatus = premiumUntil ? 'lapsed' : 'free';
  const status = useIsPremium() ? 'active' : formerStatus;
  const date = premiumUntil ? formatDate(premiumUntil) : '';

  return (
    <ListRow
      icon={Sparkles}
      title={t(`subscription.${status}`)}
      subtitle={t(`subscription.${status}Detail`, { date })}
      className="py-3"
      onPress={() => navigation.navigate('Paywall')}
    />
  );
}
