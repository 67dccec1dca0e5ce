import { useNavigation } from '@react-navigation/native';
import Trash2 from 'lucide-react-native/icons/trash-2';
import { useTranslation } from 'react-i18next';

import { FolderPickerSheet } from '@/components/library/folder-picker-sheet';
import { useServices } from '@/contexts/services-context';
import { useSheets } from '@/contexts/sheet-context';
import { useToast } from '@/contexts/toast-context';
import { moveItems } from '@/domain/bulk-edits';
import { updateRecord } from '@/domain/edits';
import { deleteItems } from '@/domain/items';
import type { Item } from '@/domain/records';
import { useSetItemPhoto } from '@/hooks/item/use-set-item-photo';
import { useConfirm } from '@/hooks/use-confirm';
import { useGetLibrary } from '@/hooks/use-library';
import { useUndoableEdits } from '@/hooks/use-undoable-edits';

export function useItemActions(item: Item) {
  const { t } = useTranslation(['item', 'common']);
  const navigation = useNavigation();
  const { files } = useServices();
  const { showSheet } = useSheets();
  const { showToast } = useToast();
  const confirm = useConfirm();
  const getLibrary = useGetLibrary();
  const applyUndoableEdits = useUndoableEdits();
  const setItemPhoto = useSetItemPhoto();

  function chooseFolder(): void {
    showSheet(
      <FolderPickerSheet
        items={[item]}
        onSelect={(folderId, folderName) =>
          applyUndoableEdits(moveItems(getLibrary(), [item], folderId), t('moved', { folderName }))
        }
      />,
    );
  }

  async function choosePhoto(): Promise<void> {
    try {
      const photo = await files.pickPhoto();
      if (photo) await setItemPhoto(item.id, photo);
    } catch {
      showToast({ message: t('photo.failed') });
    }
  }

  async function deleteItem(): Promise<void> {
    const isConfirmed = await confirm({
      title: t('delete.title', { title: item.title }),
      message: t('delete.message'),
      confirmLabel: t('common:actions.delete'),
      destructiveIcon: Trash2,
    });
    if (!isConfirmed) return;
    navigation.goBack();
    applyUndoableEdits(
      deleteItems(getLibrary(), [item.id]),
      t('delete.done', { title: item.title }),
    );
  }

  return {
    chooseFolder,
    choosePhoto,
    deleteItem,
    editItem: () => navigation.navigate('EditItem', { itemId: item.id }),
    editNote: () => navigation.navigate('EditItem', { itemId: item.id, focusesNote: true }),
    findDetails: () => navigation.navigate('FindDetails', { itemId: item.id }),
    removePhoto: () =>
      applyUndoableEdits([updateRecord('item', item.id, { photoId: null })], t('photo.removed')),
  };
}
