import { idField } from '@sorrel/domain';

/** Checks an id read from a stored document. Firestore throws on a path built from an id such as `a/b`. */
export function isValidId(id: string): boolean {
  return idField.isValidSync(id);
}
