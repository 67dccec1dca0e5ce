import { lightFormat } from 'date-fns/lightFormat';
import { getCalendars } from 'expo-localization';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { Calendar, LocaleConfig } from 'react-native-calendars';

import { Icon } from '@/components/ui/icon';
import { useTheme } from '@/contexts/theme-context';
import { formatDate } from '@/lib/format';
import { FONTS } from '@/lib/theme';

function listMonthNames(month: 'long' | 'short'): string[] {
  return Array.from({ length: 12 }, (_, index) => formatDate(new Date(2000, index), { month }));
}

function listDayNames(weekday: 'long' | 'short'): string[] {
  // The list starts on Sunday, and 2 January 2000 was one.
  return Array.from({ length: 7 }, (_, index) =>
    formatDate(new Date(2000, 0, 2 + index), { weekday }),
  );
}

LocaleConfig.locales.device = {
  monthNames: listMonthNames('long'),
  monthNamesShort: listMonthNames('short'),
  dayNames: listDayNames('long'),
  dayNamesShort: listDayNames('short'),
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
      renderArrow={(direction) => (
        <Icon icon={direction === 'left' ? ChevronLeft : ChevronRight} color="primary" size={24} />
      )}
      onDayPress={({ year, month, day }) => onChange(new Date(year, month - 1, day))}
      theme={{
        calendarBackground: colors.card,
        monthTextColor: colors.foreground,
        dayTextColor: colors.foreground,
        todayTextColor: colors.primary,
        textSectionTitleColor: colors['muted-foreground'],
        textDisabledColor: colors['control-outline'],
        selectedDayBackgroundColor: colors.primary,
        selectedDayTextColor: colors['primary-foreground'],
        textMonthFontFamily: FONTS['body-semibold'],
        textDayFontFamily: FONTS['body-medium'],
        textDayHeaderFontFamily: FONTS['body-semibold'],
      }}
    />
  );
}
