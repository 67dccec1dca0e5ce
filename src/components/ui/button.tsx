import type { LucideIcon } from 'lucide-react-native';
import { ActivityIndicator, Pressable, type PressableProps } from 'react-native';

import { Icon } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import { useTheme } from '@/contexts/theme-context';
import { cn } from '@/lib/cn';
import type { ColorName } from '@/lib/theme';

const VARIANTS = {
  primary: { className: 'bg-primary', color: 'primary-foreground' },
  outline: { className: 'border border-border bg-card', color: 'foreground' },
  soft: { className: 'bg-primary-soft', color: 'primary' },
  success: { className: 'bg-success', color: 'card' },
  destructive: { className: 'bg-destructive', color: 'primary-foreground' },
  link: { className: 'min-w-11 px-1', color: 'primary' },
  quiet: { className: '', color: 'muted-foreground' },
} satisfies Record<string, { className: string; color: ColorName }>;

interface ButtonProps extends Omit<PressableProps, 'children'> {
  label: string;
  icon?: LucideIcon;
  variant?: keyof typeof VARIANTS;
  /** `large` is a screen's or sheet's main button. */
  size?: 'regular' | 'large';
  isLoading?: boolean;
}

export function Button({
  label,
  icon,
  variant = 'primary',
  size = 'regular',
  isLoading = false,
  disabled,
  className,
  ...props
}: ButtonProps) {
  const { colors } = useTheme();
  const { className: variantClassName, color } = VARIANTS[variant];
  return (
    <Pressable
      role="button"
      aria-label={label}
      aria-busy={isLoading}
      disabled={disabled || isLoading}
      className={cn(
        'flex-row items-center justify-center gap-2 rounded-full px-4 py-2 active:opacity-70',
        size === 'large' ? 'min-h-[52px]' : 'min-h-11',
        variantClassName,
        disabled && 'opacity-50',
        className,
      )}
      {...props}
    >
      {isLoading && <ActivityIndicator size="small" color={colors[color]} />}
      {!isLoading && icon && <Icon icon={icon} color={color} size={18} />}
      <Text
        variant={size === 'large' ? 'cardTitle' : 'smallStrong'}
        className="shrink text-center"
        style={{ color: colors[color] }}
      >
        {label}
      </Text>
    </Pressable>
  );
}
