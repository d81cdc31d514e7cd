import { memoizeByReference } from './memoize';

interface Identified {
  readonly id: string;
}

const getIdIndex = memoizeByReference(
  (records: readonly Identified[]) => new Map(records.map((record) => [record.id, record])),
);

/** Looks `id` up in an index that is built once per `records` array. */
export function findById<Entity extends Identified>(
  records: readonly Entity[],
  id: string | undefined,
): Entity | undefined {
  return id === undefined ? undefined : (getIdIndex(records).get(id) as Entity | undefined);
}

/** Returns the records in the order of `ids`, skipping unknown ids. */
export function findByIds<Entity extends Identified>(records: readonly Entity[], ids: readonly string[]): Entity[] {
  return ids.map((id) => findById(records, id)).filter((record) => record !== undefined);
}

/** Returns the `ids` that have a record, each once. */
export function filterKnownIds(records: readonly Identified[], ids: readonly string[]): string[] {
  return [...new Set(ids)].filter((id) => findById(records, id));
}

/** Replaces the record that has `record.id`, or appends `record`. */
export function upsertRecord<Entity extends Identified>(records: readonly Entity[], record: Entity): Entity[] {
  return findById(records, record.id)
    ? records.map((existing) => (existing.id === record.id ? record : existing))
    : [...records, record];
}

export function removeRecord<Entity extends Identified>(records: readonly Entity[], id: string): Entity[] {
  return records.filter((record) => record.id !== id);
}

/** Applies `update` to the matching records. Returns `records` itself when none matches, so it is not rewritten. */
export function updateRecords<Entity>(
  records: readonly Entity[],
  isMatch: (record: Entity) => boolean,
  update: (record: Entity) => Entity,
): readonly Entity[] {
  return records.some(isMatch) ? records.map((record) => (isMatch(record) ? update(record) : record)) : records;
}

/** Removes `value` from `values` when present, and appends it otherwise. */
export function toggleValue<Value>(values: readonly Value[], value: Value): Value[] {
  return values.includes(value) ? values.filter((otherValue) => otherValue !== value) : [...values, value];
}
