import CircleCheck from 'lucide-react-native/icons/circle-check';
import FolderInput from 'lucide-react-native/icons/folder-input';
import Trash2 from 'lucide-react-native/icons/trash-2';
import Undo2 from 'lucide-react-native/icons/undo-2';
import UserRound from 'lucide-react-native/icons/user-round';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';

import { Icon } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import { useBulkActions } from '@/hooks/library/use-bulk-actions';
import { useLibrary } from '@/hooks/use-library';
import { cn } from '@/lib/cn';

interface SelectionBarProps {
  itemIds: readonly string[];
  onApplied: () => void;
}

export function SelectionBar({ itemIds, onApplied }: SelectionBarProps) {
  const { t } = useTranslation(['library', 'common']);
  const allItems = useLibrary((library) => library.items);
  const items = itemIds.flatMap((itemId) => allItems.get(itemId) ?? []);
  const { canEdit, areAllDone, toggleDone, chooseFolder, chooseRecommender, deleteSelected } =
    useBulkActions(items, onApplied);

  const actions = [
    {
      label: t(areAllDone ? 'selection.reopen' : 'selection.checkOff'),
      icon: areAllDone ? Undo2 : CircleCheck,
      isEnabled: canEdit,
      onPress: toggleDone,
    },
    { label: t('selection.move'), icon: FolderInput, isEnabled: canEdit, onPress: chooseFolder },
    {
      label: t('selection.recommender'),
      icon: UserRound,
      isEnabled: canEdit,
      onPress: chooseRecommender,
    },
    {
      label: t('common:actions.delete'),
      icon: Trash2,
      isEnabled: items.length > 0,
      isDestructive: true,
      onPress: deleteSelected,
    },
  ];

  return (
    <View role="toolbar" className="flex-row border-t border-border bg-card p-1">
      {actions.map(({ label, icon, isEnabled, isDestructive, onPress }) => (
        <Pressable
          key={label}
          role="button"
          aria-label={label}
          disabled={!isEnabled}
          onPress={onPress}
          className={cn(
            'flex-1 items-center gap-1 py-2 active:opacity-60',
            !isEnabled && 'opacity-40',
          )}
        >
          <Icon icon={icon} color={isDestructive ? 'destructive' : 'foreground'} />
          <Text
            variant="metadataStrong"
            numberOfLines={1}
            maxFontSizeMultiplier={1.2}
            className={cn(isDestructive && 'text-destructive')}
          >
            {label}
          </Text>
        </Pressable>
      ))}
    </View>
  );
}
