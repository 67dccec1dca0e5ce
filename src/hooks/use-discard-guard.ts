import { useNavigation, usePreventRemove } from '@react-navigation/native';
import Trash2 from 'lucide-react-native/icons/trash-2';
import { useTranslation } from 'react-i18next';

import { useConfirm } from '@/hooks/use-confirm';
import { useSheetDismissal } from '@/hooks/use-sheet-dismissal';

function useConfirmDiscard(): () => Promise<boolean> {
  const { t } = useTranslation('item');
  const confirm = useConfirm();
  return () =>
    confirm({
      title: t('discard.title'),
      message: t('discard.message'),
      confirmLabel: t('discard.confirm'),
      cancelLabel: t('discard.cancel'),
      destructiveIcon: Trash2,
    });
}

/** While `hasUnsavedInput`, leaving the screen in any way asks first. */
export function useDiscardGuard(hasUnsavedInput: boolean): void {
  const navigation = useNavigation();
  const confirmDiscard = useConfirmDiscard();

  usePreventRemove(hasUnsavedInput, ({ data }) => {
    void confirmDiscard().then((isConfirmed) => isConfirmed && navigation.dispatch(data.action));
  });
}

/**
 * While `hasUnsavedInput`, dismissing the current sheet asks, and calls `reopenSheet` unless the
 * user discards the input. Returns a function that closes the sheet without asking.
 */
export function useSheetDiscardGuard(
  hasUnsavedInput: boolean,
  reopenSheet: () => void,
): () => void {
  const confirmDiscard = useConfirmDiscard();
  return useSheetDismissal(() => {
    if (hasUnsavedInput) void confirmDiscard().then((isConfirmed) => isConfirmed || reopenSheet());
  });
}
