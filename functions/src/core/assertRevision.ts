import { AppError } from '@sorrel/domain';

/**
 * Throws `revision_conflict` unless `baseRevision` equals `storedRevision`. The error's details carry `storedRevision`
 * and `currentFields` (the stored texts by field name), so that the app can show both versions and save again.
 */
export function assertRevision(
  storedRevision: number,
  baseRevision: number,
  currentFields: Record<string, string>,
): void {
  if (baseRevision === storedRevision) return;
  throw new AppError('revision_conflict', `baseRevision ${baseRevision} is not the stored revision ${storedRevision}`, {
    revision: storedRevision,
    fields: currentFields,
  });
}
