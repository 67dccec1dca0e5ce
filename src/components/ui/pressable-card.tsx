import { Pressable, type PressableProps } from 'react-native';

import { CARD_CLASS_NAME } from '@/components/ui/card';
import { cn } from '@/lib/cn';

interface PressableCardProps extends PressableProps {
  label: string;
}

/** A card that is one control. Screen readers cannot reach controls nested in it. */
export function PressableCard({ label, className, ...props }: PressableCardProps) {
  return (
    <Pressable
      role="button"
      aria-label={label}
      className={cn(
        CARD_CLASS_NAME,
        'scale-100 p-3 active:scale-[0.98] active:opacity-80',
        className,
      )}
      {...props}
    />
  );
}
