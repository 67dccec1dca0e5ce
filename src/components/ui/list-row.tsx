import type { LucideIcon } from 'lucide-react-native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { Pressable, View, type PressableProps } from 'react-native';

import { Icon } from '@/components/ui/icon';
import { IconTile } from '@/components/ui/icon-tile';
import { Text } from '@/components/ui/text';
import { useHasLargeText } from '@/hooks/use-has-large-text';
import { cn } from '@/lib/cn';

interface ListRowProps extends Omit<PressableProps, 'children' | 'style'> {
  title: string;
  subtitle?: string;
  /** The current setting, shown at the end of the row. */
  value?: string;
  icon?: LucideIcon;
  leading?: ReactNode;
  /** Defaults to a chevron when the row has `onPress`; pass null for nothing. */
  trailing?: ReactNode;
  isDestructive?: boolean;
}

const ROW_CLASS_NAME = 'min-h-[52px] flex-row items-center gap-3 py-2';

export function ListRow({
  title,
  subtitle,
  value,
  icon,
  leading,
  trailing,
  isDestructive = false,
  className,
  ...props
}: ListRowProps) {
  const hasLargeText = useHasLargeText();
  const chevron = props.onPress && <Icon icon={ChevronRight} color="muted-foreground" size={18} />;
  const content = (
    <>
      {leading}
      {icon && <IconTile icon={icon} color={isDestructive ? 'destructive' : 'primary'} />}
      <View className="flex-1">
        <Text variant="bodyStrong" className={cn(isDestructive && 'text-destructive')}>
          {title}
        </Text>
        {value && hasLargeText ? <Text variant="metadata">{value}</Text> : null}
        {subtitle ? <Text variant="metadata">{subtitle}</Text> : null}
      </View>
      {value && !hasLargeText ? (
        <Text variant="small" numberOfLines={1} className="max-w-[50%] text-muted-foreground">
          {value}
        </Text>
      ) : null}
      {trailing === undefined ? chevron : trailing}
    </>
  );

  if (!props.onPress) return <View className={cn(ROW_CLASS_NAME, className)}>{content}</View>;
  return (
    <Pressable
      role="button"
      aria-label={[title, value, subtitle].filter(Boolean).join(', ')}
      className={cn(ROW_CLASS_NAME, 'active:opacity-60', props.disabled && 'opacity-50', className)}
      {...props}
    >
      {content}
    </Pressable>
  );
}
