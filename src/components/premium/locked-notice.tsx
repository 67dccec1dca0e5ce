import Lock from 'lucide-react-native/icons/lock';
import { useTranslation } from 'react-i18next';

import { Card } from '@/components/ui/card';
import { ListRow } from '@/components/ui/list-row';
import { usePaywall } from '@/contexts/paywall-context';

/** Explains why records cannot be edited after Premium has ended. */
export function LockedNotice({ subject }: { subject: 'places' | 'rankedList' | 'folders' }) {
  const { t } = useTranslation('premium');
  const { openPaywall } = usePaywall();
  return (
    <Card className="px-3 py-1">
      <ListRow
        icon={Lock}
        title={t(`locked.${subject}`)}
        subtitle={t('locked.message')}
        onPress={() => openPaywall()}
      />
    </Card>
  );
}
