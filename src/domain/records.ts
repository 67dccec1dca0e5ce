export type Category = 'movie' | 'tv' | 'book' | 'music' | 'podcast' | 'place';
export type ItemStatus = 'todo' | 'done';
export type Verdict = 'loved' | 'liked' | 'notForMe';

interface SyncedRecord {
  id: string;
  updatedAt: string;
}
export interface Item extends SyncedRecord {
  category: Category;
  title: string;
  externalSource: 'catalog' | 'places' | 'manual' | 'import';
  externalId: string | null;
  artworkUrl: string | null;
  description: string | null;
  year: number | null;
  creator: string | null;
  rating: number | null;
  ratingSource: string | null;
  trailerUrl: string | null;
  address: string | null;
  lat: number | null;
  lng: number | null;
  recommenderId: string | null;
  reason: string | null;
  note: string | null;
  folderId: string;
  status: ItemStatus;
  doneAt: string | null;
  needsEnrichment: boolean;
  link: string | null;
  photoId: string | null;
  verdict: Verdict | null;
  verdictAsked: boolean;
  createdAt: string;
}
export interface Season extends SyncedRecord {
  itemId: string;
  number: number;
  done: boolean;
}
export interface RecommenderNote extends SyncedRecord {
  itemId: string;
  personId: string | null;
  reason: string | null;
  createdAt: string;
}
export interface Person extends SyncedRecord {
  name: string;
  connectionUserId: string | null;
  createdAt: string;
}
export interface Folder extends SyncedRecord {
  name: string;
  isDefault: boolean;
  category: Category | null;
  sortIndex: number;
}
export interface Goal extends SyncedRecord {
  category: Category | null;
  target: number;
  deadline: string;
  createdAt: string;
}
export interface RankedList extends SyncedRecord {
  name: string;
  itemIds: string[];
  createdAt: string;
}

export interface RecordByEntity {
  item: Item;
  season: Season;
  recommenderNote: RecommenderNote;
  person: Person;
  folder: Folder;
  goal: Goal;
  rankedList: RankedList;
}

export type Entity = keyof RecordByEntity;
export type LibraryRecord = RecordByEntity[Entity];

/** The editable fields of a record. The store maintains `id` and `updatedAt`. */
export type RecordFields<E extends Entity> = Omit<RecordByEntity[E], 'id' | 'updatedAt'>;

/** The collection name of each entity, in both `Library` and a pull response. */
export const COLLECTION_BY_ENTITY = {
  item: 'items',
  season: 'seasons',
  recommenderNote: 'recommenderNotes',
  person: 'people',
  folder: 'folders',
  goal: 'goals',
  rankedList: 'rankedLists',
} as const satisfies Record<Entity, string>;

export const ENTITIES = Object.keys(COLLECTION_BY_ENTITY) as Entity[];
