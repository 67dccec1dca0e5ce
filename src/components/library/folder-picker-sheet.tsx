import FolderPlus from 'lucide-react-native/icons/folder-plus';
import LibraryBig from 'lucide-react-native/icons/library-big';
import { useTranslation } from 'react-i18next';

import { OptionSheet } from '@/components/common/option-sheet';
import { Button } from '@/components/ui/button';
import { useIsPremium } from '@/contexts/session-context';
import { useCurrentSheet } from '@/contexts/sheet-context';
import { isFolderLocked } from '@/domain/entitlements';
import { sortFolders } from '@/domain/folders';
import type { Item } from '@/domain/records';
import { useCreateFolder } from '@/hooks/lists/use-create-folder';
import { useLibrary } from '@/hooks/use-library';
import { usePreference } from '@/hooks/use-preference';
import { CATEGORY_ICONS } from '@/lib/category-icons';
import { getFolderIcon } from '@/lib/folder-display';

interface FolderPickerSheetProps {
  items: readonly Item[];
  /** A null `folderId` means each item's default folder. */
  onSelect: (folderId: string | null, folderName: string) => void;
}

export function FolderPickerSheet({ items, onSelect }: FolderPickerSheetProps) {
  const { t } = useTranslation(['library', 'common']);
  const { closeSheet } = useCurrentSheet();
  const isPremium = useIsPremium();
  const createFolder = useCreateFolder();
  const [lastFolderIds, setLastFolderIds] = usePreference('lastFolderIds');
  const folders = useLibrary((library) => library.folders);

  const [category, otherCategory] = new Set(items.map((item) => item.category));
  const defaultOption =
    category && !otherCategory
      ? { value: null, label: t(`common:categories.${category}`), icon: CATEGORY_ICONS[category] }
      : { value: null, label: t('folderPicker.defaultFolders'), icon: LibraryBig };
  const customOptions = sortFolders(folders)
    .filter((folder) => !folder.isDefault && !isFolderLocked(folder, isPremium))
    .map((folder) => ({ value: folder.id, label: folder.name, icon: getFolderIcon(folder) }));
  const currentValues = new Set(
    items.map(({ folderId }) => (folders.get(folderId)?.isDefault === false ? folderId : null)),
  );

  function selectFolder(folderId: string | null, folderName: string): void {
    if (category && !otherCategory)
      setLastFolderIds({ ...lastFolderIds, [category]: folderId ?? undefined });
    onSelect(folderId, folderName);
  }

  return (
    <OptionSheet
      title={t('folderPicker.title')}
      message={isPremium ? undefined : t('folderPicker.premiumHint')}
      options={[defaultOption, ...customOptions]}
      value={currentValues.size === 1 ? [...currentValues][0] : undefined}
      onSelect={(folderId) =>
        selectFolder(folderId, folders.get(folderId ?? '')?.name ?? defaultOption.label)
      }
    >
      <Button
        variant="outline"
        icon={FolderPlus}
        label={t('newFolder.title')}
        onPress={() => {
          closeSheet();
          createFolder(selectFolder);
        }}
      />
    </OptionSheet>
  );
}
