import type { components } from '@/api/generated/schema';

type Schemas = components['schemas'];

export type Item = Schemas['ItemRecord'];
export type Season = Schemas['SeasonRecord'];
export type RecommenderNote = Schemas['RecommenderNoteRecord'];
export type Person = Schemas['PersonRecord'];
export type Folder = Schemas['FolderRecord'];
export type Goal = Schemas['GoalRecord'];
export type RankedList = Schemas['RankedListRecord'];

export type Category = Item['category'];
export type ItemStatus = Item['status'];
export type Verdict = NonNullable<Item['verdict']>;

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
