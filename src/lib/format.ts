import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { differenceInMonths } from 'date-fns/differenceInMonths';
import { t } from 'i18next';

// An undefined locale is the device's.
const numberFormat = new Intl.NumberFormat();
const percentFormat = new Intl.NumberFormat(undefined, { style: 'percent' });
const ratingFormat = new Intl.NumberFormat(undefined, {
  minimumFractionDigits: 1,
  maximumFractionDigits: 1,
});

export function formatNumber(value: number): string {
  return numberFormat.format(value);
}

/** Only a `fraction` of 1 reads 100%. */
export function formatPercent(fraction: number): string {
  return percentFormat.format(fraction < 1 ? Math.min(fraction, 0.99) : 1);
}

export function formatRating(rating: number): string {
  return ratingFormat.format(rating);
}

export function formatDate(
  date: string | Date,
  options: Intl.DateTimeFormatOptions = { day: 'numeric', month: 'long', year: 'numeric' },
): string {
  return new Intl.DateTimeFormat(undefined, options).format(new Date(date));
}

/** Describes a past date in calendar units: "today", "yesterday", "3 weeks ago". */
export function formatTimeAgo(date: string | Date, now = new Date()): string {
  const dayCount = differenceInCalendarDays(now, date);
  const monthCount = differenceInMonths(now, date);
  if (dayCount <= 0) return t('timeAgo.today');
  if (dayCount < 7) return t('timeAgo.days', { count: dayCount });
  if (monthCount < 1) return t('timeAgo.weeks', { count: Math.floor(dayCount / 7) });
  if (monthCount < 12) return t('timeAgo.months', { count: monthCount });
  return t('timeAgo.years', { count: Math.floor(monthCount / 12) });
}

/** Joins the parts that are present with a middle dot: "Movie · 2023 · Celine Song". */
export function joinMetadata(parts: (string | number | null | undefined | false)[]): string {
  return parts.filter((part) => part || part === 0).join(' · ');
}
