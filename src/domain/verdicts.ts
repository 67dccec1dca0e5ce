import { updateRecord, type RecordEdit } from './edits';
import type { Library } from './library';
import { getRecommendingPeople } from './recommenders';
import type { Item, Verdict } from './records';

export const VERDICTS = ['loved', 'liked', 'notForMe'] as const satisfies readonly Verdict[];

/** How a person's finished recommendations were judged: "You loved 8 of 9". */
export interface TrackRecord {
  lovedCount: number;
  verdictCount: number;
}

/** A verdict is requested once per item, and only if someone recommended it. */
export function shouldAskVerdict(library: Library, item: Item): boolean {
  return (
    !item.verdictAsked && item.verdict === null && getRecommendingPeople(library, item).length > 0
  );
}

export function markVerdictAsked(itemId: string): RecordEdit {
  return updateRecord('item', itemId, { verdictAsked: true });
}

export function setVerdict(itemId: string, verdict: Verdict | null): RecordEdit {
  return updateRecord('item', itemId, { verdict });
}

/** Keyed by person id. Every recommender of an item is credited; a person with no verdict is absent. */
export function getTrackRecords(library: Library): Map<string, TrackRecord> {
  const trackRecords = new Map<string, TrackRecord>();
  for (const item of library.items.values()) {
    if (item.status !== 'done' || item.verdict === null) continue;
    for (const person of getRecommendingPeople(library, item)) {
      const trackRecord = trackRecords.get(person.id) ?? { lovedCount: 0, verdictCount: 0 };
      trackRecord.verdictCount += 1;
      if (item.verdict === 'loved') trackRecord.lovedCount += 1;
      trackRecords.set(person.id, trackRecord);
    }
  }
  return trackRecords;
}
