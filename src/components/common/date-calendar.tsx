import { lightFormat } from 'date-fns/lightFormat';
import { getCalendars } from 'expo-localization';
import { Calendar, LocaleConfig } from 'react-native-calendars';

import { CalendarDay } from '@/components/common/calendar-day';
import { CalendarHeader } from '@/components/common/calendar-header';
import { useTheme } from '@/contexts/theme-context';
import { formatDate } from '@/lib/format';

// Calendar announces each month change to screen readers with these names.
LocaleConfig.locales.device = {
  ...LocaleConfig.locales[''],
  monthNames: Array.from({ length: 12 }, (_, index) =>
    formatDate(new Date(2000, index), { month: 'long' }),
  ),
};
LocaleConfig.defaultLocale = 'device';

function toDateString(date: Date | undefined): string | undefined {
  return date && lightFormat(date, 'yyyy-MM-dd');
}

interface DateCalendarProps {
  value?: Date;
  minDate?: Date;
  maxDate?: Date;
  /** Receives the start of the chosen day in the device's time zone. */
  onChange: (date: Date) => void;
}

export function DateCalendar({ value, minDate, maxDate, onChange }: DateCalendarProps) {
  const { colors, scheme } = useTheme();
  const selectedDate = toDateString(value);
  return (
    <Calendar
      // Calendar reads its theme only when it mounts.
      key={scheme}
      initialDate={selectedDate}
      minDate={toDateString(minDate)}
      maxDate={toDateString(maxDate)}
      firstDay={(getCalendars()[0].firstWeekday ?? 1) - 1}
      markedDates={selectedDate ? { [selectedDate]: { selected: true } } : {}}
      showSixWeeks
      customHeader={CalendarHeader}
      dayComponent={CalendarDay}
      onDayPress={({ year, month, day }) => onChange(new Date(year, month - 1, day))}
      // Cancels the sheet's padding, so that a day is 44 points wide on a 320-point screen.
      style={{ marginHorizontal: -20 }}
      theme={{ calendarBackground: colors.card, weekVerticalMargin: 0 }}
    />
  );
}
