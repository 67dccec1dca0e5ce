import { useNavigation } from '@react-navigation/native';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import X from 'lucide-react-native/icons/x';
import { useTranslation } from 'react-i18next';

import { IconButton } from '@/components/ui/icon-button';

/** `close` is for screens that slide up from the bottom. */
export function BackButton({ kind = 'back' }: { kind?: 'back' | 'close' }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <IconButton
      icon={kind === 'back' ? ChevronLeft : X}
      label={t(`actions.${kind}`)}
      onPress={() => navigation.goBack()}
    />
  );
}
