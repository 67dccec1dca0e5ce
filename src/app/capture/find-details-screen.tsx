import { useTranslation } from 'react-i18next';

import type { ScreenProps } from '@/app/navigation/routes';
import { MatchSearch } from '@/components/capture/match-search';
import { BackButton } from '@/components/common/back-button';
import { MissingRecord } from '@/components/common/missing-record';
import { Screen } from '@/components/common/screen';
import { ScreenHeader } from '@/components/common/screen-header';
import { useItem } from '@/hooks/use-library';

export function FindDetailsScreen({ route }: ScreenProps<'FindDetails'>) {
  const { t } = useTranslation(['capture', 'item']);
  const item = useItem(route.params.itemId);
  if (!item) return <MissingRecord title={t('item:missing')} />;
  return (
    <Screen>
      <ScreenHeader title={t('findDetails.title')} left={<BackButton />} />
      <MatchSearch item={item} />
    </Screen>
  );
}
