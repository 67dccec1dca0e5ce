import type { Entity } from '@/domain/records';

import { getSubject, type Entry } from './entry';

/** The rejected changes of one record. Those of its seasons and notes count as an item's. */
export interface Rejection {
  entity: Entity;
  id: string;
  code: string;
  /** True when discarding removes the record, because the server does not have it. */
  isUnsaved: boolean;
}

export interface QueueSummary {
  /** The number of records with changes that wait to be pushed. */
  pendingCount: number;
  rejections: readonly Rejection[];
}

const NO_REJECTIONS: readonly Rejection[] = [];

export function summarizeQueue(pendingEntries: Iterable<Entry>): QueueSummary {
  const pendingIds = new Set<string>();
  const rejections = new Map<string, Rejection>();
  for (const entry of pendingEntries) {
    const subject = getSubject(entry);
    if (entry.changes.some(({ state }) => state === 'queued')) pendingIds.add(subject.id);

    const code = entry.changes.find(({ state }) => state === 'rejected')?.rejectionCode;
    const isSubject = subject.id === entry.id;
    // An item's own rejection takes precedence, since it is the cause of its children's.
    if (code && (isSubject || !rejections.has(subject.id))) {
      rejections.set(subject.id, { ...subject, code, isUnsaved: isSubject && !entry.confirmed });
    }
  }
  return {
    pendingCount: pendingIds.size,
    rejections: rejections.size > 0 ? [...rejections.values()] : NO_REJECTIONS,
  };
}
