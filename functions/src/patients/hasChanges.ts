import { isDeepStrictEqual } from 'node:util';

/** False when `record` already has every value of `fields`, as it does for a retry after a lost response. */
export function hasChanges<StoredRecord extends object>(record: StoredRecord, fields: Partial<StoredRecord>): boolean {
  return !isDeepStrictEqual(record, { ...record, ...fields });
}
