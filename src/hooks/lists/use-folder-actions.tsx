import Pencil from 'lucide-react-native/icons/pencil';
import Trash2 from 'lucide-react-native/icons/trash-2';
import { useTranslation } from 'react-i18next';

import type { SheetAction } from '@/components/common/action-sheet';
import { NameSheet } from '@/components/common/name-sheet';
import { useSheets } from '@/contexts/sheet-context';
import { deleteRecord, updateRecord } from '@/domain/edits';
import { isFolderNameTaken } from '@/domain/folders';
import { LIMITS } from '@/domain/limits';
import type { Folder } from '@/domain/records';
import { usePremiumGate } from '@/hooks/premium/use-premium-gate';
import { useConfirm } from '@/hooks/use-confirm';
import { useApplyEdits, useGetLibrary } from '@/hooks/use-library';

/** Returns a function that gives the menu of one of the user's own folders. */
export function useFolderActions(onDeleted?: () => void): (folder: Folder) => SheetAction[] {
  const { t } = useTranslation(['premium', 'common', 'library']);
  const { showSheet } = useSheets();
  const confirm = useConfirm();
  const requirePremium = usePremiumGate();
  const getLibrary = useGetLibrary();
  const applyEdits = useApplyEdits();

  function renameFolder(folder: Folder): void {
    function submitName(name: string): string | void {
      if (isFolderNameTaken(getLibrary(), name, folder.id)) return t('library:newFolder.nameTaken');
      applyEdits([updateRecord('folder', folder.id, { name })]);
    }
    showSheet(
      <NameSheet
        title={t('folders.rename')}
        label={t('library:newFolder.label')}
        initialName={folder.name}
        maxLength={LIMITS.folderName}
        onSubmit={submitName}
      />,
    );
  }

  async function deleteFolder(folder: Folder): Promise<void> {
    const isConfirmed = await confirm({
      title: t('deleteTitle', { name: folder.name }),
      message: t('folders.deleteMessage'),
      confirmLabel: t('folders.delete'),
      destructiveIcon: Trash2,
    });
    if (!isConfirmed) return;
    onDeleted?.();
    // An item whose folder is missing is shown in its default folder, where the server moves it.
    applyEdits([deleteRecord('folder', folder.id)]);
  }

  return (folder) => [
    {
      label: t('common:actions.rename'),
      icon: Pencil,
      onPress: () => requirePremium(() => renameFolder(folder)),
    },
    {
      label: t('folders.delete'),
      icon: Trash2,
      isDestructive: true,
      onPress: () => void deleteFolder(folder),
    },
  ];
}
