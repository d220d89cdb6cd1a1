import { AppError, type SaveDraftRequest } from '@sorrel/domain';
import type { LocalClip } from '../outbox/handlers/clipHandler';
import type { Outbox } from '../outbox/Outbox';
import { isItemOfKind, type OutboxItem } from '../outbox/OutboxItem';
import type { DraftIdentity } from './DraftIdentity';

// A consultation's outbox queue has one draft item, whose id is the consultation's, and one item per clip.

const SEND_DELAY_MS = 15_000;

/** Keeps an encrypted item under the 2 MB that Android can read back. It exceeds the sum of the field limits. */
const MAX_SAVE_JSON_LENGTH = 480_000;

export function listQueueItems(outbox: Outbox, { consultationId }: DraftIdentity): OutboxItem[] {
  return outbox.store.items.get().filter((item) => item.queueId === consultationId);
}

export function findDraftItem(items: OutboxItem[], consultationId: string): OutboxItem<'draft'> | undefined {
  const item = items.find(({ id }) => id === consultationId);
  return item && isItemOfKind(item, 'draft') ? item : undefined;
}

export async function enqueueSave(
  outbox: Outbox,
  { consultationId, practiceId }: DraftIdentity,
  patientName: string,
  request: SaveDraftRequest,
): Promise<void> {
  const jsonLength = JSON.stringify(request).length;
  if (jsonLength > MAX_SAVE_JSON_LENGTH) {
    throw new AppError('clinical_text_too_long', `Save JSON length ${jsonLength} exceeds ${MAX_SAVE_JSON_LENGTH}`);
  }
  const payload = { ...request, practiceId, patientName };
  await outbox.enqueue(
    { id: consultationId, kind: 'draft', queueId: consultationId, practiceId, label: patientName, payload },
    SEND_DELAY_MS,
  );
}

export function enqueueClip(
  outbox: Outbox,
  identity: DraftIdentity,
  patientName: string,
  clip: LocalClip,
): Promise<void> {
  const { consultationId: queueId, practiceId } = identity;
  const payload = { ...identity, ...clip };
  return outbox.enqueue({ id: clip.key, kind: 'clip', queueId, practiceId, label: patientName, payload });
}
