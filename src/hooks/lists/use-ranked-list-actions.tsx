import { useNavigation } from '@react-navigation/native';
import Pencil from 'lucide-react-native/icons/pencil';
import Share from 'lucide-react-native/icons/share';
import Trash2 from 'lucide-react-native/icons/trash-2';
import { useTranslation } from 'react-i18next';

import type { SheetAction } from '@/components/common/action-sheet';
import { NameSheet } from '@/components/common/name-sheet';
import { useServices } from '@/contexts/services-context';
import { useSheets } from '@/contexts/sheet-context';
import { useToast } from '@/contexts/toast-context';
import { deleteRecord, updateRecord } from '@/domain/edits';
import { LIMITS } from '@/domain/limits';
import { formatRankedListText } from '@/domain/ranked-lists';
import type { Item, RankedList } from '@/domain/records';
import { usePremiumGate } from '@/hooks/premium/use-premium-gate';
import { useConfirm } from '@/hooks/use-confirm';
import { useApplyEdits } from '@/hooks/use-library';

/** The menu of a ranked list's screen. */
export function useRankedListActions(
  list: RankedList,
  items: readonly Item[],
): (SheetAction | false)[] {
  const { t } = useTranslation(['premium', 'common']);
  const navigation = useNavigation();
  const { sharing } = useServices();
  const { showSheet } = useSheets();
  const { showToast } = useToast();
  const confirm = useConfirm();
  const requirePremium = usePremiumGate();
  const applyEdits = useApplyEdits();

  function shareList(): void {
    sharing
      .shareText(formatRankedListText(list.name, items))
      .catch(() => showToast({ message: t('rankedLists.shareFailed') }));
  }

  function renameList(): void {
    showSheet(
      <NameSheet
        title={t('rankedLists.rename')}
        label={t('rankedLists.nameLabel')}
        initialName={list.name}
        maxLength={LIMITS.rankedListName}
        onSubmit={(name) => void applyEdits([updateRecord('rankedList', list.id, { name })])}
      />,
    );
  }

  async function deleteList(): Promise<void> {
    const isConfirmed = await confirm({
      title: t('deleteTitle', { name: list.name }),
      message: t('rankedLists.deleteMessage'),
      confirmLabel: t('rankedLists.delete'),
      destructiveIcon: Trash2,
    });
    if (!isConfirmed) return;
    navigation.goBack();
    applyEdits([deleteRecord('rankedList', list.id)]);
  }

  return [
    items.length > 0 && { label: t('rankedLists.share'), icon: Share, onPress: shareList },
    { label: t('common:actions.rename'), icon: Pencil, onPress: () => requirePremium(renameList) },
    {
      label: t('rankedLists.delete'),
      icon: Trash2,
      isDestructive: true,
      onPress: () => void deleteList(),
    },
  ];
}
