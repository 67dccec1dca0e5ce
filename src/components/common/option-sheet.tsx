import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { SheetTitle } from '@/components/common/sheet-title';
import { CheckCircle } from '@/components/ui/check-circle';
import { ListRow } from '@/components/ui/list-row';
import { useCurrentSheet } from '@/contexts/sheet-context';

export interface SheetOption<Value> {
  value: Value;
  label: string;
  description?: string;
  icon?: LucideIcon;
  leading?: ReactNode;
}

interface OptionSheetProps<Value> {
  title: string;
  message?: string;
  options: readonly SheetOption<Value>[];
  value?: Value;
  onSelect: (value: Value) => void;
  /** Shown under the options. */
  children?: ReactNode;
}

/** A single choice. Selecting an option closes the sheet. */
export function OptionSheet<Value extends string | number | null>({
  title,
  message,
  options,
  value,
  onSelect,
  children,
}: OptionSheetProps<Value>) {
  const { closeSheet } = useCurrentSheet();
  return (
    <>
      <SheetTitle title={title} message={message} />
      <View role="radiogroup">
        {options.map((option) => (
          <ListRow
            key={String(option.value)}
            role="radio"
            aria-checked={option.value === value}
            title={option.label}
            subtitle={option.description}
            icon={option.icon}
            leading={option.leading}
            trailing={<CheckCircle color="primary" isChecked={option.value === value} />}
            onPress={() => {
              closeSheet();
              onSelect(option.value);
            }}
          />
        ))}
      </View>
      {children}
    </>
  );
}
