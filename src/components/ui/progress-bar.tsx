import { View } from 'react-native';

import { cn } from '@/lib/cn';

interface ProgressBarProps {
  label: string;
  /** From 0 to 1. */
  fraction: number;
  color?: 'primary' | 'success';
}

export function ProgressBar({ label, fraction, color = 'primary' }: ProgressBarProps) {
  const percent = Math.round(fraction * 100);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      className="h-2.5 overflow-hidden rounded-full bg-secondary"
    >
      <View
        className={cn('h-full rounded-full', color === 'primary' ? 'bg-primary' : 'bg-success')}
        style={{ width: `${percent}%` }}
      />
    </View>
  );
}
