import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { Pressable, View, type PressableProps } from 'react-native';

import { Icon } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import { useTheme } from '@/contexts/theme-context';
import { cn } from '@/lib/cn';
import type { ColorName } from '@/lib/theme';

const APPEARANCES = {
  unselected: { className: 'border-border bg-card', color: 'muted-foreground' },
  tab: { className: 'border-foreground bg-foreground', color: 'background' },
  selected: { className: 'border-primary bg-primary-soft', color: 'primary' },
} satisfies Record<string, { className: string; color: ColorName }>;

interface ChipProps extends Omit<PressableProps, 'children' | 'role'> {
  label: string;
  role?: 'button' | 'radio' | 'checkbox' | 'tab';
  isSelected?: boolean;
  icon?: LucideIcon;
  /** Shown before the label in place of an icon, typically an Avatar. */
  leading?: ReactNode;
}

/** A 36-point pill inside a 44-point target, so rows of chips need no vertical gap. */
export function Chip({
  label,
  role = 'button',
  isSelected = false,
  icon,
  leading,
  className,
  ...props
}: ChipProps) {
  const { colors } = useTheme();
  const selectedAppearance = role === 'tab' ? APPEARANCES.tab : APPEARANCES.selected;
  const appearance = isSelected ? selectedAppearance : APPEARANCES.unselected;
  return (
    <Pressable
      role={role}
      aria-label={label}
      aria-selected={role === 'tab' ? isSelected : undefined}
      aria-checked={role === 'radio' || role === 'checkbox' ? isSelected : undefined}
      className={cn('min-w-11 max-w-full py-1 active:opacity-70', className)}
      {...props}
    >
      <View
        className={cn(
          'min-h-9 flex-row items-center justify-center gap-1.5 rounded-full border px-3.5 py-1',
          leading ? 'pl-1.5' : null,
          appearance.className,
        )}
      >
        {leading}
        {icon && <Icon icon={icon} color={appearance.color} size={15} />}
        <Text
          variant="metadataStrong"
          numberOfLines={1}
          className="shrink"
          style={{ color: colors[appearance.color] }}
        >
          {label}
        </Text>
      </View>
    </Pressable>
  );
}
