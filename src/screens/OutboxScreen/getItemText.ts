import { isItemOfKind, type OutboxItem } from '../../offline/outbox/OutboxItem';

/** Returns what the user typed in `item`, so that it can be copied even when it can no longer be sent. */
export function getItemText(item: OutboxItem): string {
  if (isItemOfKind(item, 'draft')) return Object.values(item.payload.fields).filter(Boolean).join('\n');
  if (isItemOfKind(item, 'message')) return item.payload.message.text || (item.payload.message.fileName ?? '');
  if (isItemOfKind(item, 'testResult')) {
    const { name, values } = item.payload.testResult;
    return [name, ...values.map((row) => `${row.name} ${row.value} ${row.unit}`)].join('\n');
  }
  return '';
}
