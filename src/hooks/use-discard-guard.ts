import { useNavigation, usePreventRemove } from '@react-navigation/native';
import Trash2 from 'lucide-react-native/icons/trash-2';
import { useTranslation } from 'react-i18next';

import { useConfirm } from '@/hooks/use-confirm';

/** While `hasUnsavedInput`, leaving the screen in any way asks first. */
export function useDiscardGuard(hasUnsavedInput: boolean): void {
  const { t } = useTranslation('item');
  const navigation = useNavigation();
  const confirm = useConfirm();

  usePreventRemove(hasUnsavedInput, ({ data }) => {
    void confirm({
      title: t('discard.title'),
      message: t('discard.message'),
      confirmLabel: t('discard.confirm'),
      cancelLabel: t('discard.cancel'),
      destructiveIcon: Trash2,
    }).then((isConfirmed) => isConfirmed && navigation.dispatch(data.action));
  });
}
