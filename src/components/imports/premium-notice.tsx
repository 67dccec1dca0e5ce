import Lock from 'lucide-react-native/icons/lock';
import { useTranslation } from 'react-i18next';

import { ListRow } from '@/components/ui/list-row';
import { RowGroup } from '@/components/ui/row-group';
import { usePaywall } from '@/contexts/paywall-context';
import { useIsPremium } from '@/contexts/session-context';

/** Warns a free account that `count` records of the file would be left out. */
export function PremiumNotice({ count }: { count: number }) {
  const { t } = useTranslation('imports');
  const { openPaywall } = usePaywall();
  const isPremium = useIsPremium();
  if (isPremium || count === 0) return null;
  return (
    <RowGroup>
      <ListRow
        icon={Lock}
        title={t('preview.premiumTitle', { count })}
        subtitle={t('preview.premiumDetail')}
        onPress={() => openPaywall()}
      />
    </RowGroup>
  );
}
