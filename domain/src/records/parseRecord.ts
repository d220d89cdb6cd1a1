import { ValidationError } from 'yup';

export interface RecordSchema<StoredRecord> {
  validateSync(value: unknown, options: { stripUnknown: boolean }): StoredRecord;
}

/** The part of a document snapshot that the client SDK and the Admin SDK have in common. */
export interface StoredDocument {
  id: string;
  ref: { path: string };
  data(): Record<string, unknown> | undefined;
}

function isTimestamp(value: unknown): value is { toMillis(): number } {
  return typeof value === 'object' && value !== null && 'toMillis' in value && typeof value.toMillis === 'function';
}

/**
 * Converts `document` to a record, with top-level timestamps as epoch milliseconds.
 * Returns null when the document does not exist or does not match `schema`.
 */
export function parseRecord<StoredRecord>(
  schema: RecordSchema<StoredRecord>,
  document: StoredDocument,
): StoredRecord | null {
  const data = document.data();
  if (!data) return null;

  const fields: Record<string, unknown> = {};
  for (const [name, value] of Object.entries(data)) {
    fields[name] = isTimestamp(value) ? Math.floor(value.toMillis()) : value;
  }
  try {
    return schema.validateSync({ ...fields, id: document.id }, { stripUnknown: true });
  } catch (error) {
    if (!ValidationError.isError(error)) throw error;
    // `error.message` is not logged because it quotes the field's value.
    console.warn(`Skipped document ${document.ref.path}: field "${error.path}" is invalid`);
    return null;
  }
}

/** Converts each of `documents`, omitting those that do not match `schema`. */
export function parseRecords<StoredRecord>(
  schema: RecordSchema<StoredRecord>,
  documents: StoredDocument[],
): StoredRecord[] {
  return documents.map((document) => parseRecord(schema, document)).filter((record) => record !== null);
}
