import { isSameDay } from 'date-fns/isSameDay';
import { setHours } from 'date-fns/setHours';

import type { Item } from '@/domain/records';

/** Returns the `doneAt` of `item` after the user has chosen `day`, in the device's time zone. */
export function getDoneAt({ doneAt }: Pick<Item, 'doneAt'>, day: Date, now = new Date()): string {
  // An earlier time of the same day could precede the creation of a goal and stop counting for it.
  if (doneAt && isSameDay(day, doneAt)) return doneAt;
  if (isSameDay(day, now)) return now.toISOString();
  // Noon keeps the calendar day when the device changes time zone.
  return setHours(day, 12).toISOString();
}
