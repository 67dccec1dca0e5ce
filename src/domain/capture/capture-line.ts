import { countCodePoints, LIMITS } from '../limits';
import { foldText } from '../normalize-text';
import { filterPeople } from '../person-selection';
import type { Person } from '../records';
import { capitalizeWords, stripQuotes } from './text';

export interface TextRange {
  start: number;
  end: number;
}

/** One reading of a line as a title, a recommender and a reason. */
export interface Attribution {
  title: string;
  /** Null when the line names no known person; the reading is then only a suggestion. */
  person: Person | null;
  /** As typed. Empty when the line ends at the marker. */
  name: string;
  reason: string | null;
  /** The marker and name within the line: "from Sam". */
  range: TextRange;
}

export interface NameSuggestion {
  name: string;
  isNew: boolean;
  /** The line rewritten so that it attributes the title to `name`. */
  line: string;
}

const MARKER = /(?:^|\s)(?:(?:recommended by|suggested by|rec from|from|via)(?=\s|$)|@)/gi;
const LEADING_MARKER = /^\s*(from|via)\s+/i;
const VERB = /\s+(?:recommends|recommended|suggests|suggested|says|said)\s+/i;
/** Ends a name. A hyphen needs an adjacent space, as in "Sam - great" but not "Mary-Jane". */
const SEPARATOR = /\s+-+\s*|-+\s+|\s*[–—:;,]\s*|[.!?]+(?:\s+|$)|\s+because\s+|\s+(?=["“])|\s*$/gi;
const DASH = /\s+[-–—]+\s+/;
const QUOTED_TITLE = /^\s*["“][^"“”]+["”]/;
const MAX_NEW_NAME_WORD_COUNT = 3;
const MAX_SUGGESTION_COUNT = 3;

interface NameSplit {
  name: string;
  remainder: string;
}

/** Returns each way to split `text` into a name and a remainder, shortest name first. */
function splitAtSeparators(text: string): NameSplit[] {
  return [...text.matchAll(SEPARATOR)]
    .map((match) => ({
      name: text.slice(0, match.index),
      remainder: text.slice(match.index + match[0].length),
    }))
    .filter(({ name }) => name.length <= 2 * LIMITS.personName);
}

/** A line is parsed at every keystroke, with the same `people` array. */
const nameIndexes = new WeakMap<readonly Person[], Map<string, Person>>();

/** Keys each person by folded name and by lowercase name, so "Jose" and "José" stay distinct. */
function indexByName(people: readonly Person[]): Map<string, Person> {
  return new Map([
    ...people.map((person) => [foldText(person.name), person] as const),
    ...people.map((person) => [person.name.toLowerCase(), person] as const),
  ]);
}

function findPerson(people: readonly Person[], name: string): Person | undefined {
  const index = nameIndexes.get(people) ?? indexByName(people);
  nameIndexes.set(people, index);
  return index.get(name.trim().toLowerCase()) ?? index.get(foldText(name.trim()));
}

/** Prefers the longest name, since a name can contain a separator: "Dr. Rao". */
function splitAtKnownPerson(people: readonly Person[], text: string) {
  for (const split of splitAtSeparators(text).reverse()) {
    const person = findPerson(people, split.name);
    if (person) return { ...split, person };
  }
  return undefined;
}

function createAttribution(
  title: string,
  person: Person | null,
  name: string,
  reason: string,
  range: TextRange,
): Attribution {
  return { title: stripQuotes(title), person, name, reason: stripQuotes(reason) || null, range };
}

/** Returns one reading per marker, for lines such as "dune from Sam - see it big". */
function parseTrailingNames(
  line: string,
  people: readonly Person[],
  isTitleOptional: boolean,
): Attribution[] {
  const quotedLength = QUOTED_TITLE.exec(line)?.[0].length ?? 0;
  return [...line.matchAll(MARKER)]
    .filter(
      ({ index }) => index >= quotedLength && (isTitleOptional || line.slice(0, index).trim()),
    )
    .flatMap((marker) => {
      const markerEnd = marker.index + marker[0].length;
      const nameStart = line.length - line.slice(markerEnd).trimStart().length;
      const known = splitAtKnownPerson(people, line.slice(nameStart));
      const split = known ?? splitAtSeparators(line.slice(nameStart))[0];
      if (!split) return [];
      const title = line.slice(0, marker.index).replace(/(?:\s[-–—]|,)$/, '');
      const range = {
        start: markerEnd - marker[0].trimStart().length,
        end: nameStart + split.name.length,
      };
      return createAttribution(title, known?.person ?? null, split.name, split.remainder, range);
    });
}

/** Parses "from Sam: dune" and "Sam says dune - see it big", for known people only. */
function parseLeadingName(line: string, people: readonly Person[]): Attribution | null {
  const marker = LEADING_MARKER.exec(line)?.[0] ?? '';
  const verb = VERB.exec(line);
  const known = marker
    ? splitAtKnownPerson(people, line.slice(marker.length))
    : verb && {
        person: findPerson(people, line.slice(0, verb.index)),
        name: line.slice(0, verb.index + verb[0].trimEnd().length),
        remainder: line.slice(verb.index + verb[0].length),
      };
  if (!known?.person || !known.remainder.trim()) return null;
  const [title = '', ...reasonParts] = known.remainder.split(DASH);
  const range = { start: 0, end: marker.length + known.name.length };
  return createAttribution(title, known.person, known.person.name, reasonParts.join(' - '), range);
}

/**
 * Splits `line` into a title, a recommender and a reason, or returns null if it has no marker.
 * A title in quotation marks is never split. `isTitleOptional` accepts "from Sam" alone, for a
 * subject that a link has already identified.
 */
export function parseCaptureLine(
  line: string,
  people: readonly Person[],
  isTitleOptional = false,
): Attribution | null {
  const readings = parseTrailingNames(line, people, isTitleOptional);
  return (
    readings.find(({ person }) => person) ??
    parseLeadingName(line, people) ??
    readings.find(({ name }) => name.search(MARKER) === -1) ??
    null
  );
}

function formatCaptureLine(title: string, name: string, reasonParts: (string | null)[]): string {
  return [`${title} from ${name}`.trim(), ...reasonParts].filter(Boolean).join(' - ');
}

/** Returns `attribution.name` as the name of a new person, or null if it is unlikely to be one. */
export function getNewName({ person, name }: Attribution): string | null {
  const isPlausible =
    name !== '' &&
    name.split(/\s+/).length <= MAX_NEW_NAME_WORD_COUNT &&
    countCodePoints(name) <= LIMITS.personName;
  return !person && isPlausible ? capitalizeWords(name) : null;
}

/** Returns the people whom an `attribution` without a known person may mean. */
export function suggestNames(
  attribution: Attribution,
  people: readonly Person[],
): NameSuggestion[] {
  const { title, person, name, reason } = attribution;
  if (person) return [];
  const createSuggestion = (suggestedName: string, isNew: boolean, extraWords = '') => ({
    name: suggestedName,
    isNew,
    line: formatCaptureLine(title, suggestedName, [extraWords, reason]),
  });

  // "from Sam see it big" has a known name followed by a reason with no separator.
  const followedByReason = people
    .filter((known) => name.toLowerCase().startsWith(`${known.name.toLowerCase()} `))
    .map((known) => createSuggestion(known.name, false, name.slice(known.name.length).trim()));
  const completions = filterPeople(people, name).map((known) =>
    createSuggestion(known.name, false),
  );
  const newName = getNewName(attribution);
  return [
    ...[...followedByReason, ...completions].slice(0, MAX_SUGGESTION_COUNT),
    ...(newName ? [createSuggestion(newName, true)] : []),
  ];
}
