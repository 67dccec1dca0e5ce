import type { ComponentProps } from 'react';
import { Pressable, View } from 'react-native';
import type { CalendarProps } from 'react-native-calendars';

import { Text } from '@/components/ui/text';
import { cn } from '@/lib/cn';
import { formatDate, formatNumber } from '@/lib/format';

type CalendarDayProps = ComponentProps<NonNullable<CalendarProps['dayComponent']>>;

/** A day of DateCalendar. The target fills its column, where the default one is 32 points. */
export function CalendarDay({ date, state, marking, onPress }: CalendarDayProps) {
  if (!date) return null;
  const isSelected = Boolean(marking?.selected);
  return (
    <Pressable
      role="radio"
      aria-label={formatDate(new Date(date.year, date.month - 1, date.day), { dateStyle: 'full' })}
      aria-checked={isSelected}
      disabled={state === 'disabled'}
      onPress={() => onPress?.(date)}
      className="h-11 items-center justify-center self-stretch active:opacity-60"
    >
      <View
        className={cn(
          'h-10 w-10 items-center justify-center rounded-full',
          isSelected ? 'bg-primary' : 'bg-card',
        )}
      >
        <Text
          maxFontSizeMultiplier={1.5}
          className={cn(
            'font-body-medium',
            state === 'today' && 'font-body-bold text-primary',
            state === 'disabled' && 'text-control-outline',
            isSelected && 'font-body-bold text-primary-foreground',
          )}
        >
          {formatNumber(date.day)}
        </Text>
      </View>
    </Pressable>
  );
}
