import Lock from 'lucide-react-native/icons/lock';
import { useTranslation } from 'react-i18next';

import { Card } from '@/components/ui/card';
import { ListRow } from '@/components/ui/list-row';
import { usePaywall } from '@/contexts/paywall-context';

/** Explains why saved places cannot be edited after Premium has ended. */
export function LockedPlacesNotice() {
  const { t } = useTranslation('library');
  const { openPaywall } = usePaywall();
  return (
    <Card className="px-3 py-1">
      <ListRow
        icon={Lock}
        title={t('lockedPlaces.title')}
        subtitle={t('lockedPlaces.message')}
        onPress={() => openPaywall()}
      />
    </Card>
  );
}
