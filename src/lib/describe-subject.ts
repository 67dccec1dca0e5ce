import { t } from 'i18next';

import type { Item } from '@/domain/records';
import { joinMetadata } from '@/lib/format';

/** Tells apart items or search results with one title: "Movie · 2021 · Denis Villeneuve". */
export function describeSubject({
  category,
  year,
  creator,
  address,
}: Pick<Item, 'category' | 'year' | 'creator' | 'address'>): string {
  return address ?? joinMetadata([t(`category.${category}`), year, creator]);
}
