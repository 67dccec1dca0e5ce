import type { Library } from './library';
import { EMPTY_FILTER, queryItems } from './library-query';
import { foldText } from './normalize-text';
import { getRecommendingPeople } from './recommenders';
import type { Item, Person } from './records';

/** The items that one person recommended, as first recommender or in a recommender note. */
export interface PersonPicks {
  person: Person;
  /** Newest first. */
  items: Item[];
  doneCount: number;
}

const nameCollator = new Intl.Collator();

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
        nameCollator.compare(first.person.name, second.person.name),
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

/** Matches any part of the person's name, ignoring case and accents. */
export function filterPicksByName(picks: readonly PersonPicks[], text: string): PersonPicks[] {
  const foldedText = foldText(text.trim());
  return picks.filter(({ person }) => foldText(person.name).includes(foldedText));
}
