import type { RecordEdit } from './edits';
import { getPerson, type Library } from './library';
import { foldText } from './normalize-text';
import { findOrCreatePerson } from './people';
import type { Person } from './records';

/** An existing person or a typed name. A non-blank `typedName` takes precedence. */
export interface PersonSelection {
  personId: string | null;
  typedName: string;
}

export function selectPerson(personId: string | null): PersonSelection {
  return { personId, typedName: '' };
}

/** `newPersonId` is used only when `selection.typedName` matches no existing person. */
export function resolvePersonSelection(
  library: Library,
  selection: PersonSelection,
  newPersonId: string,
): { personId: string | null; edits: RecordEdit[] } {
  if (selection.typedName.trim()) {
    return findOrCreatePerson(library, selection.typedName, newPersonId);
  }
  return { personId: getPerson(library, selection.personId)?.id ?? null, edits: [] };
}

const HALF_LIFE_MS = 30 * 24 * 60 * 60 * 1000;

/**
 * Orders people for a picker: the latest recommender first, then by number of recommendations,
 * each weighted by its age, then by name.
 */
export function rankPeople(library: Library, now = new Date()): Person[] {
  const scores = new Map<string, number>();
  let latest = { personId: '', createdAt: '' };

  function addRecommendation(personId: string | null, createdAt: string): void {
    if (personId === null) return;
    const weight = 0.5 ** ((now.getTime() - Date.parse(createdAt)) / HALF_LIFE_MS);
    scores.set(personId, (scores.get(personId) ?? 0) + weight);
    if (createdAt > latest.createdAt) latest = { personId, createdAt };
  }

  library.items.forEach((item) => addRecommendation(item.recommenderId, item.createdAt));
  library.recommenderNotes.forEach((note) => addRecommendation(note.personId, note.createdAt));
  scores.set(latest.personId, Number.MAX_VALUE);

  const collator = new Intl.Collator();
  return [...library.people.values()].sort(
    (first, second) =>
      (scores.get(second.id) ?? 0) - (scores.get(first.id) ?? 0) ||
      collator.compare(first.name, second.name),
  );
}

/** Returns the people with a word that starts with `text`, an equal name first, otherwise in order. */
export function filterPeople(people: readonly Person[], text: string): Person[] {
  const prefix = foldText(text.trim());
  const matches = people.filter(({ name }) => ` ${foldText(name)}`.includes(` ${prefix}`));
  const isEqual = ({ name }: Person) => foldText(name) === prefix;
  return [...matches.filter(isEqual), ...matches.filter((person) => !isEqual(person))];
}
