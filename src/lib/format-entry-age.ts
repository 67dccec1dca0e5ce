import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { differenceInMinutes } from 'date-fns/differenceInMinutes';
import { isSameYear } from 'date-fns/isSameYear';
import { t } from 'i18next';

import { formatDate } from '@/lib/format';

const MINUTES_PER_HOUR = 60;
const MINUTES_PER_DAY = 24 * MINUTES_PER_HOUR;

/** The shortest unambiguous form of a past time: "now", "5m", "2h", "Tue", "3 Jan", "3 Jan 2025". */
export function formatEntryAge(sentAt: string, now = new Date()): string {
  const minuteCount = differenceInMinutes(now, sentAt);
  if (minuteCount < 1) return t('sharing:inbox.age.now');
  if (minuteCount < MINUTES_PER_HOUR) return t('sharing:inbox.age.minutes', { count: minuteCount });
  if (minuteCount < MINUTES_PER_DAY) {
    return t('sharing:inbox.age.hours', { count: Math.floor(minuteCount / MINUTES_PER_HOUR) });
  }
  if (differenceInCalendarDays(now, sentAt) < 7) return formatDate(sentAt, { weekday: 'short' });
  const year = isSameYear(now, sentAt) ? undefined : 'numeric';
  return formatDate(sentAt, { day: 'numeric', month: 'short', year });
}
