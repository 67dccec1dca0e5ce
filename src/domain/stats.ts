import type { Library } from './library';
import { getRecommendingPeople } from './recommenders';
import type { Category, Person } from './records';

export const STATS_RANGES = ['sixMonths', 'thisYear', 'allTime'] as const;
export type StatsRange = (typeof STATS_RANGES)[number];

export interface MonthStats {
  /** The first day of the month in the device's time zone. */
  month: Date;
  total: number;
  counts: Partial<Record<Category, number>>;
}

export interface Stats {
  finishedCount: number;
  lovedCount: number;
  /** Oldest first, including the months with nothing finished. */
  months: MonthStats[];
  topRecommenders: { person: Person; count: number }[];
}

const TOP_RECOMMENDER_COUNT = 5;

/** Months since January of year 0, in the device's time zone. */
function getMonthIndex(date: Date): number {
  return date.getFullYear() * 12 + date.getMonth();
}

/** An item finished on an unknown date is in no month, and counts only toward the all-time totals. */
export function getStats(library: Library, range: StatsRange, now = new Date()): Stats {
  const lastIndex = getMonthIndex(now);
  const minIndex = {
    sixMonths: lastIndex - 5,
    thisYear: lastIndex - now.getMonth(),
    allTime: -Infinity,
  }[range];
  const countsByMonth = new Map<number, MonthStats['counts']>();
  const countsByPerson = new Map<Person, number>();
  let finishedCount = 0;
  let lovedCount = 0;

  for (const item of library.items.values()) {
    if (item.status !== 'done') continue;
    const monthIndex = item.doneAt === null ? -Infinity : getMonthIndex(new Date(item.doneAt));
    if (monthIndex < minIndex) continue;

    finishedCount += 1;
    if (item.verdict === 'loved') lovedCount += 1;
    for (const person of getRecommendingPeople(library, item)) {
      countsByPerson.set(person, (countsByPerson.get(person) ?? 0) + 1);
    }
    if (item.doneAt !== null) {
      const counts = countsByMonth.get(monthIndex) ?? {};
      counts[item.category] = (counts[item.category] ?? 0) + 1;
      countsByMonth.set(monthIndex, counts);
    }
  }

  const firstIndex =
    range === 'allTime' ? Math.min(lastIndex - 5, ...countsByMonth.keys()) : minIndex;
  const months = Array.from({ length: lastIndex - firstIndex + 1 }, (_, offset) => {
    const counts = countsByMonth.get(firstIndex + offset) ?? {};
    const month = new Date(now.getFullYear(), now.getMonth() - (lastIndex - firstIndex) + offset);
    return { month, counts, total: Object.values(counts).reduce((sum, count) => sum + count, 0) };
  });
  const topRecommenders = [...countsByPerson]
    .map(([person, count]) => ({ person, count }))
    .sort(
      (first, second) =>
        second.count - first.count || (first.person.name < second.person.name ? -1 : 1),
    )
    .slice(0, TOP_RECOMMENDER_COUNT);

  return { finishedCount, lovedCount, months, topRecommenders };
}
