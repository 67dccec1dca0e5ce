import type { Library } from './library';
import { EMPTY_FILTER, queryItems } from './library-query';
import { getRecommendingPeople } from './recommenders';
import type { Item, Person } from './records';

/** The items that one person recommended, as first recommender or in a recommender note. */
export interface PersonPicks {
  person: Person;
  /** Newest first. */
  items: Item[];
  doneCount: number;
}

export function comparePeopleByName(first: Person, second: Person): number {
  return first.name.localeCompare(second.name);
}

/** Returns an entry for every person, ordered by descending item count and then by name. */
export function getPicksByPerson(library: Library): Map<string, PersonPicks> {
  const picksByPerson = new Map<string, PersonPicks>();
  for (const person of library.people.values()) {
    picksByPerson.set(person.id, { person, items: [], doneCount: 0 });
  }
  for (const item of queryItems(library, EMPTY_FILTER, 'dateAdded')) {
    for (const person of getRecommendingPeople(library, item)) {
      const picks = picksByPerson.get(person.id);
      if (!picks) continue;
      picks.items.push(item);
      if (item.status === 'done') picks.doneCount += 1;
    }
  }
  return new Map(
    [...picksByPerson].sort(
      ([, first], [, second]) =>
        second.items.length - first.items.length ||
        comparePeopleByName(first.person, second.person),
    ),
  );
}

/** Returns the done items, most recently finished first. Items without `doneAt` are last. */
export function getFinishedItems(items: readonly Item[]): Item[] {
  const getDoneTime = ({ doneAt }: Item) => (doneAt ? Date.parse(doneAt) : 0);
  return items
    .filter((item) => item.status === 'done')
    .sort((first, second) => getDoneTime(second) - getDoneTime(first));
}
