import { addDays } from 'date-fns/addDays';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { IconButton } from '@/components/ui/icon-button';
import { Text } from '@/components/ui/text';
import { formatDate } from '@/lib/format';

const REFERENCE_SUNDAY = new Date(2000, 0, 2);

interface CalendarHeaderProps {
  month: { toDate: () => Date };
  /** The first day of the week, where 0 is Sunday. */
  firstDay: number;
  addMonth: (monthCount: number) => void;
}

/** The header of DateCalendar. The default one hides its arrows and month from TalkBack. */
export function CalendarHeader({ month, firstDay, addMonth }: CalendarHeaderProps) {
  const { t } = useTranslation();
  const weekdays = Array.from({ length: 7 }, (_, index) =>
    formatDate(addDays(REFERENCE_SUNDAY, firstDay + index), { weekday: 'short' }),
  );
  return (
    <View className="gap-2 pb-1">
      <View className="flex-row items-center">
        <IconButton
          variant="plain"
          icon={ChevronLeft}
          label={t('calendar.previousMonth')}
          onPress={() => addMonth(-1)}
        />
        <Text variant="cardTitle" className="flex-1 text-center">
          {formatDate(month.toDate(), { month: 'long', year: 'numeric' })}
        </Text>
        <IconButton
          variant="plain"
          icon={ChevronRight}
          label={t('calendar.nextMonth')}
          onPress={() => addMonth(1)}
        />
      </View>
      <View aria-hidden className="flex-row">
        {weekdays.map((weekday) => (
          <Text
            key={weekday}
            variant="metadata"
            numberOfLines={1}
            maxFontSizeMultiplier={1.2}
            className="flex-1 text-center"
          >
            {weekday}
          </Text>
        ))}
      </View>
    </View>
  );
}
