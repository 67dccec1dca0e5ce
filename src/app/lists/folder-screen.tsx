import { useNavigation } from '@react-navigation/native';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Plus from 'lucide-react-native/icons/plus';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { ScreenProps } from '@/app/navigation/routes';
import { ActionSheet } from '@/components/common/action-sheet';
import { BackButton } from '@/components/common/back-button';
import { EmptyState } from '@/components/common/empty-state';
import { MissingRecord } from '@/components/common/missing-record';
import { Screen } from '@/components/common/screen';
import { ScreenHeader } from '@/components/common/screen-header';
import { ItemList } from '@/components/library/item-list';
import { LibrarySummary } from '@/components/library/library-summary';
import { LockedNotice } from '@/components/premium/locked-notice';
import { Button } from '@/components/ui/button';
import { IconButton } from '@/components/ui/icon-button';
import { useIsPremium } from '@/contexts/session-context';
import { useSheets } from '@/contexts/sheet-context';
import { isFolderLocked } from '@/domain/entitlements';
import { EMPTY_FILTER } from '@/domain/library-query';
import { useItemIds } from '@/hooks/library/use-item-ids';
import { useFolderActions } from '@/hooks/lists/use-folder-actions';
import { useLibrary } from '@/hooks/use-library';
import { usePreference } from '@/hooks/use-preference';
import { getFolderIcon, getFolderName } from '@/lib/folder-display';

export function FolderScreen({ route }: ScreenProps<'Folder'>) {
  const { folderId } = route.params;
  const { t } = useTranslation(['premium', 'common']);
  const navigation = useNavigation();
  const isPremium = useIsPremium();
  const { showSheet } = useSheets();
  const getFolderActions = useFolderActions(() => navigation.goBack());
  const folder = useLibrary((library) => library.folders.get(folderId));
  const [view] = usePreference('libraryView');
  const [sortOrder] = usePreference('librarySort');
  const filter = useMemo(() => ({ ...EMPTY_FILTER, folderId }), [folderId]);
  const itemIds = useItemIds(filter, sortOrder);
  if (!folder) return <MissingRecord title={t('folders.missing')} />;

  const name = getFolderName(folder);
  const isLocked = isFolderLocked(folder, isPremium);
  const addItem = () =>
    navigation.navigate('QuickAdd', { folderId, category: folder.category ?? undefined });
  const openMenu = () =>
    showSheet(
      <ActionSheet
        title={name}
        actions={[
          !isLocked && { label: t('folders.addItem'), icon: Plus, onPress: addItem },
          ...getFolderActions(folder),
        ]}
      />,
    );

  return (
    <Screen>
      <ScreenHeader
        title={name}
        left={<BackButton />}
        right={
          folder.isDefault ? (
            !isLocked && <IconButton icon={Plus} label={t('folders.addItem')} onPress={addItem} />
          ) : (
            <IconButton icon={Ellipsis} label={t('common:actions.more')} onPress={openMenu} />
          )
        }
      />
      {isLocked && (
        <View className="px-4">
          <LockedNotice subject={folder.isDefault ? 'places' : 'folders'} />
        </View>
      )}
      {itemIds.length > 0 && <LibrarySummary itemIds={itemIds} />}
      <ItemList
        itemIds={itemIds}
        view={view}
        ListEmptyComponent={
          <EmptyState
            icon={getFolderIcon(folder)}
            title={t('folders.emptyTitle')}
            message={t('folders.emptyMessage')}
          >
            {!isLocked && <Button icon={Plus} label={t('common:actions.add')} onPress={addItem} />}
          </EmptyState>
        }
      />
    </Screen>
  );
}
