import { useNavigation } from '@react-navigation/native';
import Lock from 'lucide-react-native/icons/lock';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Icon } from '@/components/ui/icon';
import { IconTile } from '@/components/ui/icon-tile';
import { PressableCard } from '@/components/ui/pressable-card';
import { Text } from '@/components/ui/text';
import { useIsPremium } from '@/contexts/session-context';
import { isFolderLocked } from '@/domain/entitlements';
import { countItemsByFolder, sortFolders } from '@/domain/folders';
import { usePremiumGate } from '@/hooks/premium/use-premium-gate';
import { useIsNarrow } from '@/hooks/use-is-narrow';
import { useLibrary } from '@/hooks/use-library';
import { cn } from '@/lib/cn';
import { getFolderIcon, getFolderName } from '@/lib/folder-display';
import { formatNumber } from '@/lib/format';

export function FolderGrid() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isPremium = useIsPremium();
  const requirePremium = usePremiumGate();
  const isNarrow = useIsNarrow();
  const library = useLibrary((snapshot) => snapshot);
  const itemCounts = useMemo(() => countItemsByFolder(library), [library]);

  return (
    <View className="-m-1 flex-row flex-wrap">
      {sortFolders(library.folders).map((folder) => {
        const count = itemCounts.get(folder.id) ?? 0;
        const isLocked = isFolderLocked(folder, isPremium);
        const label = `${getFolderName(folder)}, ${t('itemCount', { count })}`;
        const openFolder = () => navigation.navigate('Folder', { folderId: folder.id });
        return (
          <View key={folder.id} className={cn('p-1', isNarrow ? 'w-full' : 'w-1/2')}>
            <PressableCard
              label={isLocked ? t('lockedLabel', { label }) : label}
              onPress={isLocked && count === 0 ? () => requirePremium(openFolder) : openFolder}
              className="flex-row items-center gap-2 p-2.5"
            >
              <IconTile icon={getFolderIcon(folder)} />
              <Text variant="smallStrong" numberOfLines={1} className="flex-1">
                {getFolderName(folder)}
              </Text>
              {isLocked && <Icon icon={Lock} color="muted-foreground" size={14} />}
              {(!isLocked || count > 0) && <Text variant="metadata">{formatNumber(count)}</Text>}
            </PressableCard>
          </View>
        );
      })}
    </View>
  );
}
