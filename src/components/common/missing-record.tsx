import { useIsFocused } from '@react-navigation/native';
import Trash2 from 'lucide-react-native/icons/trash-2';
import { useTranslation } from 'react-i18next';

import { BackButton } from '@/components/common/back-button';
import { EmptyState } from '@/components/common/empty-state';
import { Screen } from '@/components/common/screen';
import { ScreenHeader } from '@/components/common/screen-header';

/** Replaces a screen whose record was deleted, typically on another phone. */
export function MissingRecord({ title }: { title: string }) {
  const { t } = useTranslation();
  // After its own Delete, a screen is unfocused but still visible while it slides away.
  if (!useIsFocused()) return <Screen />;
  return (
    <Screen>
      <ScreenHeader title="" left={<BackButton />} />
      <EmptyState icon={Trash2} title={title} message={t('missingRecord')} />
    </Screen>
  );
}
