import type { LucideIcon } from 'lucide-react-native';
import { Pressable, type PressableProps } from 'react-native';

import { Icon } from '@/components/ui/icon';
import { cn } from '@/lib/cn';
import type { ColorName } from '@/lib/theme';

const VARIANTS = {
  outline: { className: 'rounded-full border border-border bg-card', color: 'foreground' },
  filled: { className: 'rounded-2xl bg-secondary', color: 'muted-foreground' },
  active: { className: 'rounded-2xl bg-primary', color: 'primary-foreground' },
  soft: { className: 'rounded-full bg-primary-soft', color: 'primary' },
  plain: { className: 'rounded-full', color: 'muted-foreground' },
} satisfies Record<string, { className: string; color: ColorName }>;

interface IconButtonProps extends Omit<PressableProps, 'children'> {
  label: string;
  icon: LucideIcon;
  variant?: keyof typeof VARIANTS;
}

export function IconButton({
  label,
  icon,
  variant = 'outline',
  className,
  ...props
}: IconButtonProps) {
  return (
    <Pressable
      role="button"
      aria-label={label}
      className={cn(
        'h-11 w-11 items-center justify-center active:opacity-60',
        VARIANTS[variant].className,
        props.disabled && 'opacity-40',
        className,
      )}
      {...props}
    >
      <Icon icon={icon} color={VARIANTS[variant].color} />
    </Pressable>
  );
}
