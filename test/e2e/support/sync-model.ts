import type { Library } from '@/domain/library';
import { getRecommenders } from '@/domain/recommenders';

type TrackedEntity = 'item' | 'person';

interface TrackedRecord {
  entity: TrackedEntity;
  /** Deletions that were not undone. */
  deletionCount: number;
  wasRestored: boolean;
  /** Per field, the written values that no device has overwritten after seeing them. */
  survivingValues: Map<string, Set<unknown>>;
}

/** What the users did, and therefore what the converged library must hold. Values are unique. */
export class SyncModel {
  private readonly records = new Map<string, TrackedRecord>();
  private readonly catalogSaves: { externalId: string; reason: string; note: string }[] = [];

  addRecord(entity: TrackedEntity, id: string): void {
    this.records.set(id, {
      entity,
      deletionCount: 0,
      wasRestored: false,
      survivingValues: new Map(),
    });
  }

  addCatalogSave(externalId: string, reason: string, note: string): void {
    this.catalogSaves.push({ externalId, reason, note });
  }

  addWrite(id: string, field: string, seenValue: unknown, value: unknown): void {
    const { survivingValues } = this.getRecord(id);
    const values = survivingValues.get(field) ?? new Set();
    values.delete(seenValue);
    survivingValues.set(field, values.add(value));
  }

  addDeletion(id: string): void {
    this.getRecord(id).deletionCount++;
  }

  addRestore(id: string): void {
    const record = this.getRecord(id);
    record.deletionCount--;
    record.wasRestored = true;
  }

  findViolations(library: Library): string[] {
    return [
      ...[...this.records].flatMap(([id, tracked]) => findRecordViolations(library, id, tracked)),
      ...this.findMergeViolations(library),
    ];
  }

  /** Every save of one catalog entry must end in one item, with each text exactly once. */
  private findMergeViolations(library: Library): string[] {
    return this.catalogSaves.flatMap(({ externalId, reason, note }) => {
      const items = [...library.items.values()].filter((item) => item.externalId === externalId);
      if (items.length !== 1) return [`${items.length} items have externalId ${externalId}`];
      const texts = items.flatMap((item) => [
        ...getRecommenders(library, item).map((recommender) => recommender.reason),
        ...(item.note?.split('\n\n') ?? []),
      ]);
      return [reason, note]
        .filter((expected) => texts.filter((text) => text === expected).length !== 1)
        .map(
          (expected) =>
            `${externalId} should hold "${expected}" once, and holds ${JSON.stringify(texts)}`,
        );
    });
  }

  private getRecord(id: string): TrackedRecord {
    const record = this.records.get(id);
    if (!record) throw new Error(`The model has no record ${id}`);
    return record;
  }
}

function findRecordViolations(library: Library, id: string, tracked: TrackedRecord): string[] {
  const { entity, deletionCount, wasRestored, survivingValues } = tracked;
  const record: Record<string, unknown> | undefined = (
    entity === 'item' ? library.items : library.people
  ).get(id);
  if (!record) return deletionCount === 0 ? [`${entity} ${id} was lost`] : [];
  // One device's Undo and another's deletion are concurrent, so either may win.
  if (deletionCount > 0 && !wasRestored) return [`Deleted ${entity} ${id} returned`];

  return [...survivingValues]
    .filter(([field, values]) => !values.has(record[field]))
    .map(
      ([field, values]) =>
        `${entity} ${id} has ${field} ${record[field]}, not one of ${[...values]}`,
    );
}
