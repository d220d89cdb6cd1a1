import type { ErrorDetails, ErrorReason, Instant } from '@sorrel/domain';
import type { OutboxPayloads } from './handlers';

export type OutboxKind = keyof OutboxPayloads;

export interface OutboxRequest<Kind extends OutboxKind = OutboxKind> {
  /** The id of the record that the item writes. Enqueuing the same id again replaces the item. */
  id: string;
  kind: Kind;
  /** Items that share this conversation, consultation or record id are sent in order. */
  queueId: string;
  practiceId: string;
  /** The patient or group name that identifies the item to the user. */
  label: string;
  /** JSON. */
  payload: OutboxPayloads[Kind];
}

/** The stored format. A change to it, or to a payload, requires a migration from the previous `version`. */
export interface OutboxItem<Kind extends OutboxKind = OutboxKind> extends OutboxRequest<Kind> {
  version: 1;
  sequenceNumber: number;
  createdAt: Instant;
  /** Set when the server refused the item. It is then sent again only by `retry`. */
  refusal: { reason: ErrorReason; details: ErrorDetails } | null;
}

export function isItemOfKind<Kind extends OutboxKind>(item: OutboxItem, kind: Kind): item is OutboxItem<Kind> {
  return item.kind === kind;
}
