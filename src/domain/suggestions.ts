import type { Library } from './library';
import { getRecommendingPeople } from './recommenders';
import type { Item, Person } from './records';
import { getTrackRecords, type TrackRecord } from './verdicts';

export type SuggestionReason =
  | { type: 'severalRecommenders'; person: Person; otherCount: number }
  | { type: 'trackRecord'; person: Person; trackRecord: TrackRecord }
  | { type: 'recommender'; person: Person }
  | { type: 'rating'; rating: number }
  | { type: 'age' };

export interface Suggestion {
  item: Item;
  reason: SuggestionReason;
}

const HIGH_RATING = 7.5;
const NO_VERDICTS: TrackRecord = { lovedCount: 0, verdictCount: 0 };

/** The share of picks that were loved, smoothed so that a person with no verdict scores 0.5. */
function estimateLovedShare({ lovedCount, verdictCount }: TrackRecord = NO_VERDICTS): number {
  return (lovedCount + 1) / (verdictCount + 2);
}

/** 1 with no recommender, 4 with one unproven recommender, 9 with two or one whose picks are all loved. */
function getWeight(people: Person[], trackRecords: Map<string, TrackRecord>): number {
  const support = people.reduce(
    (sum, person) => sum + 2 * estimateLovedShare(trackRecords.get(person.id)),
    0,
  );
  return (1 + support) ** 2;
}

function getReason(
  item: Item,
  people: Person[],
  trackRecords: Map<string, TrackRecord>,
): SuggestionReason {
  const [person] = people;
  if (!person) {
    return item.rating !== null && item.rating >= HIGH_RATING
      ? { type: 'rating', rating: item.rating }
      : { type: 'age' };
  }
  if (people.length > 1)
    return { type: 'severalRecommenders', person, otherCount: people.length - 1 };
  const trackRecord = trackRecords.get(person.id);
  return trackRecord && estimateLovedShare(trackRecord) > 0.5
    ? { type: 'trackRecord', person, trackRecord }
    : { type: 'recommender', person };
}

/** Draws one of `candidates`, favoring several recommenders and people whose picks were loved. */
export function pickSuggestion(
  library: Library,
  candidates: readonly Item[],
  getRandom: () => number = Math.random,
): Suggestion | null {
  const trackRecords = getTrackRecords(library);
  let totalWeight = 0;
  const upperBounds = candidates.map((item) => {
    totalWeight += getWeight(getRecommendingPeople(library, item), trackRecords);
    return totalWeight;
  });
  const draw = getRandom() * totalWeight;
  const item = candidates[upperBounds.findIndex((upperBound) => draw < upperBound)];
  if (!item) return null;
  return { item, reason: getReason(item, getRecommendingPeople(library, item), trackRecords) };
}
