import type { Item } from './records';

/** All that a recipient learns about an item. It excludes notes, reasons and recommenders. */
export type SendPayload = Pick<
  Item,
  | 'category'
  | 'title'
  | 'externalId'
  | 'artworkUrl'
  | 'year'
  | 'creator'
  | 'address'
  | 'lat'
  | 'lng'
>;

/** A saved item, or a search result that has its id in `externalId`. */
export type SendSubject = Pick<Item, 'category' | 'title'> & Partial<Item>;

export function toSendPayload(subject: SendSubject): SendPayload {
  return {
    category: subject.category,
    title: subject.title,
    externalId: subject.externalId ?? null,
    artworkUrl: subject.artworkUrl ?? null,
    year: subject.year ?? null,
    creator: subject.creator ?? null,
    address: subject.address ?? null,
    lat: subject.lat ?? null,
    lng: subject.lng ?? null,
  };
}
