import ChevronsUpDown from 'lucide-react-native/icons/chevrons-up-down';
import { Pressable } from 'react-native';

import { OptionSheet, type SheetOption } from '@/components/common/option-sheet';
import { Icon } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import { useSheets } from '@/contexts/sheet-context';
import { cn } from '@/lib/cn';

interface ChoiceRowProps<Value> {
  title: string;
  /** Explains the choice in its sheet. */
  message?: string;
  options: readonly SheetOption<Value>[];
  value: Value;
  disabled: boolean;
  onSelect: (value: Value) => void;
}

/** A row that shows the current option and opens a sheet with the others. */
export function ChoiceRow<Value extends string | null>({
  disabled,
  ...sheetProps
}: ChoiceRowProps<Value>) {
  const { showSheet } = useSheets();
  const { title, options, value } = sheetProps;
  const label = options.find((option) => option.value === value)?.label;
  return (
    <Pressable
      role="button"
      aria-label={`${title}, ${label}`}
      disabled={disabled}
      className={cn(
        'min-h-11 flex-row items-center gap-1.5 py-2 active:opacity-60',
        disabled && 'opacity-50',
      )}
      onPress={() => showSheet(<OptionSheet {...sheetProps} />)}
    >
      <Text variant="smallStrong" className="max-w-[60%] pr-2">
        {title}
      </Text>
      <Text
        variant="small"
        numberOfLines={2}
        className={cn('flex-1 text-right', value === null && 'text-muted-foreground')}
      >
        {label}
      </Text>
      <Icon icon={ChevronsUpDown} color="muted-foreground" size={16} />
    </Pressable>
  );
}
