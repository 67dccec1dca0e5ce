import { useTranslation } from 'react-i18next';

import type { ScreenProps } from '@/app/navigation/routes';
import { BackButton } from '@/components/common/back-button';
import { MissingRecord } from '@/components/common/missing-record';
import { Screen } from '@/components/common/screen';
import { ScreenHeader } from '@/components/common/screen-header';
import { ItemForm } from '@/components/item/item-form';
import { useItem } from '@/hooks/use-library';

export function EditItemScreen({ route }: ScreenProps<'EditItem'>) {
  const { t } = useTranslation(['item', 'common']);
  const item = useItem(route.params.itemId);
  if (!item) return <MissingRecord title={t('missing')} />;
  return (
    <Screen>
      <ScreenHeader title={t('common:actions.edit')} left={<BackButton />} />
      <ItemForm item={item} focusesNote={route.params.focusesNote} />
    </Screen>
  );
}
