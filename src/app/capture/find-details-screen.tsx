import Trash2 from 'lucide-react-native/icons/trash-2';
import { useTranslation } from 'react-i18next';

import type { ScreenProps } from '@/app/navigation/routes';
import { MatchSearch } from '@/components/capture/match-search';
import { BackButton } from '@/components/common/back-button';
import { EmptyState } from '@/components/common/empty-state';
import { Screen } from '@/components/common/screen';
import { ScreenHeader } from '@/components/common/screen-header';
import { useItem } from '@/hooks/use-library';

export function FindDetailsScreen({ route }: ScreenProps<'FindDetails'>) {
  const { t } = useTranslation('capture', { keyPrefix: 'findDetails' });
  const item = useItem(route.params.itemId);
  return (
    <Screen>
      <ScreenHeader title={t('title')} left={<BackButton />} />
      {item ? (
        <MatchSearch item={item} />
      ) : (
        <EmptyState icon={Trash2} title={t('missingTitle')} message={t('missingMessage')} />
      )}
    </Screen>
  );
}
