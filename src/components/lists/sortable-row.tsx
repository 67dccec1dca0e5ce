import ArrowDown from 'lucide-react-native/icons/arrow-down';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import ArrowUpToLine from 'lucide-react-native/icons/arrow-up-to-line';
import GripVertical from 'lucide-react-native/icons/grip-vertical';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import Sortable from 'react-native-sortables';

import { ActionSheet, type SheetAction } from '@/components/common/action-sheet';
import { LockBadge } from '@/components/common/lock-badge';
import { Card } from '@/components/ui/card';
import { Icon } from '@/components/ui/icon';
import { useSheets } from '@/contexts/sheet-context';

export interface SortableRowProps {
  title: string;
  index: number;
  rowCount: number;
  isLocked: boolean;
  /** Shown in the row's menu, after the move actions. */
  actions: (SheetAction | false)[];
  onMove: (toIndex: number) => void;
  children: ReactNode;
}

/** Every move is also in the row's menu and its accessibility actions, for people who cannot drag. */
export function SortableRow({
  title,
  index,
  rowCount,
  isLocked,
  actions,
  onMove,
  children,
}: SortableRowProps) {
  const { t } = useTranslation('premium');
  const { showSheet } = useSheets();
  const moveActions = [
    {
      label: t('reorder.toTop'),
      icon: ArrowUpToLine,
      isPossible: index > 1,
      onPress: () => onMove(0),
    },
    {
      label: t('reorder.up'),
      icon: ArrowUp,
      isPossible: index > 0,
      onPress: () => onMove(index - 1),
    },
    {
      label: t('reorder.down'),
      icon: ArrowDown,
      isPossible: index < rowCount - 1,
      onPress: () => onMove(index + 1),
    },
  ].filter(({ isPossible }) => isPossible && !isLocked);

  return (
    <Card className="flex-row items-center p-0 pr-1">
      <Pressable
        role="button"
        aria-label={t('reorder.rowLabel', { title, position: index + 1, rowCount })}
        accessibilityActions={moveActions.map(({ label }) => ({ name: label, label }))}
        onAccessibilityAction={({ nativeEvent }) =>
          moveActions.find(({ label }) => label === nativeEvent.actionName)?.onPress()
        }
        onPress={() =>
          showSheet(<ActionSheet title={title} actions={[...moveActions, ...actions]} />)
        }
        className="flex-1 py-2 pl-3 active:opacity-60"
      >
        {children}
      </Pressable>
      {isLocked ? (
        <View className="px-2">
          <LockBadge />
        </View>
      ) : (
        <Sortable.Handle>
          <View aria-hidden testID="drag-handle" className="h-12 w-11 items-center justify-center">
            <Icon icon={GripVertical} color="muted-foreground" />
          </View>
        </Sortable.Handle>
      )}
    </Card>
  );
}
