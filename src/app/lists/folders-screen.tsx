import FolderPlus from 'lucide-react-native/icons/folder-plus';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { BackButton } from '@/components/common/back-button';
import { Screen } from '@/components/common/screen';
import { ScreenHeader } from '@/components/common/screen-header';
import { PromptCard } from '@/components/lists/prompt-card';
import { SortableList } from '@/components/lists/sortable-list';
import { LockedNotice } from '@/components/premium/locked-notice';
import { ListRow } from '@/components/ui/list-row';
import { RowGroup } from '@/components/ui/row-group';
import { Text } from '@/components/ui/text';
import { useIsPremium } from '@/contexts/session-context';
import { countItemsByFolder, reorderFolders, sortFolders } from '@/domain/folders';
import type { Folder } from '@/domain/records';
import { useCreateFolder } from '@/hooks/lists/use-create-folder';
import { useFolderActions } from '@/hooks/lists/use-folder-actions';
import { useApplyEdits, useLibrary } from '@/hooks/use-library';
import { getFolderIcon, getFolderName } from '@/lib/folder-display';

export function FoldersScreen() {
  const { t } = useTranslation(['premium', 'common', 'library']);
  const isPremium = useIsPremium();
  const applyEdits = useApplyEdits();
  const createFolder = useCreateFolder();
  const getFolderActions = useFolderActions();
  const library = useLibrary((snapshot) => snapshot);
  const itemCounts = useMemo(() => countItemsByFolder(library), [library]);
  const folders = sortFolders(library.folders);
  const customFolders = folders.filter((folder) => !folder.isDefault);

  function renderFolder(folder: Folder, className?: string) {
    return (
      <ListRow
        key={folder.id}
        className={className}
        icon={getFolderIcon(folder)}
        title={getFolderName(folder)}
        value={t('common:itemCount', { count: itemCounts.get(folder.id) ?? 0 })}
      />
    );
  }

  return (
    <Screen>
      <ScreenHeader title={t('folders.title')} left={<BackButton />} />
      <SortableList
        rows={customFolders}
        isLocked={!isPremium}
        onReorder={(reorderedFolders) => applyEdits(reorderFolders(reorderedFolders))}
        describeRow={(folder) => ({
          title: folder.name,
          actions: getFolderActions(folder),
          children: renderFolder(folder, 'min-h-11 py-0'),
        })}
        header={
          <>
            {!isPremium && customFolders.length > 0 && <LockedNotice subject="folders" />}
            <Text variant="label" className="px-1 pt-2">
              {t('folders.custom')}
            </Text>
          </>
        }
        footer={
          <>
            <PromptCard
              icon={FolderPlus}
              title={t('library:newFolder.title')}
              message={t(isPremium ? 'folders.newMessage' : 'library:folderPicker.premiumHint')}
              onPress={() => createFolder()}
            />
            <Text variant="label" className="px-1 pt-2">
              {t('library:folderPicker.defaultFolders')}
            </Text>
            <RowGroup>
              {folders.filter((folder) => folder.isDefault).map((folder) => renderFolder(folder))}
            </RowGroup>
          </>
        }
      />
    </Screen>
  );
}
