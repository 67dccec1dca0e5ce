import Lock from 'lucide-react-native/icons/lock';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Icon } from '@/components/ui/icon';

/** Marks a record that needs Premium to be edited. */
export function LockBadge() {
  const { t } = useTranslation();
  return (
    <View
      accessible
      role="img"
      aria-label={t('locked')}
      className="h-7 w-7 items-center justify-center rounded-full bg-secondary"
    >
      <Icon icon={Lock} color="muted-foreground" size={14} />
    </View>
  );
}
