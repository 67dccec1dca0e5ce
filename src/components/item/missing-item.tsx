import Trash2 from 'lucide-react-native/icons/trash-2';
import { useTranslation } from 'react-i18next';

import { BackButton } from '@/components/common/back-button';
import { EmptyState } from '@/components/common/empty-state';
import { Screen } from '@/components/common/screen';
import { ScreenHeader } from '@/components/common/screen-header';

/** Replaces a screen whose item was deleted, typically on another phone. */
export function MissingItem() {
  const { t } = useTranslation('item');
  return (
    <Screen>
      <ScreenHeader title="" left={<BackButton />} />
      <EmptyState icon={Trash2} title={t('missing.title')} message={t('missing.message')} />
    </Screen>
  );
}
