import type { LucideIcon } from 'lucide-react-native';
import { View } from 'react-native';

import { SheetTitle } from '@/components/common/sheet-title';
import { ListRow } from '@/components/ui/list-row';
import { useCurrentSheet } from '@/contexts/sheet-context';

export interface SheetAction {
  label: string;
  icon: LucideIcon;
  isDestructive?: boolean;
  onPress: () => void;
}

interface ActionSheetProps {
  title: string;
  /** Entries that are false are omitted. */
  actions: (SheetAction | false)[];
}

/** A menu. Pressing an action closes the sheet. */
export function ActionSheet({ title, actions }: ActionSheetProps) {
  const { closeSheet } = useCurrentSheet();
  return (
    <>
      <SheetTitle title={title} />
      <View>
        {actions
          .filter((action) => action !== false)
          .map(({ label, icon, isDestructive, onPress }) => (
            <ListRow
              key={label}
              title={label}
              icon={icon}
              isDestructive={isDestructive}
              trailing={null}
              onPress={() => {
                closeSheet();
                onPress();
              }}
            />
          ))}
      </View>
    </>
  );
}
