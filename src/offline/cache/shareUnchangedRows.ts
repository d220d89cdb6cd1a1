import { replaceEqualDeep } from '@tanstack/react-query';
import type { Page } from '../../api/remoteQuery';

interface Row {
  id: string;
}

function isRowList(value: unknown): value is Row[] {
  return Array.isArray(value) && typeof value[0]?.id === 'string';
}

function isPage(value: unknown): value is Page<unknown> {
  return typeof value === 'object' && value !== null && 'rows' in value && 'hasMore' in value;
}

/**
 * Returns `next` with each unchanged row replaced by its object from `previous`, so that memoized rows do not render.
 * react-query's default matches rows by index, which fails for every row after an insertion.
 */
export function shareUnchangedRows(previous: unknown, next: unknown): unknown {
  if (isPage(previous) && isPage(next)) {
    const rows = shareUnchangedRows(previous.rows, next.rows);
    return rows === previous.rows && next.hasMore === previous.hasMore ? previous : { ...next, rows };
  }
  if (!isRowList(previous) || !isRowList(next)) return replaceEqualDeep(previous, next);

  const previousById = new Map(previous.map((row) => [row.id, row]));
  const rows = next.map((row) => replaceEqualDeep(previousById.get(row.id), row));
  const isUnchanged = rows.length === previous.length && rows.every((row, index) => row === previous[index]);
  return isUnchanged ? previous : rows;
}
