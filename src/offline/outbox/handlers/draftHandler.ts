// SKELETON
import type { OutboxHandler } from '../OutboxHandler';

export type DraftPayload = { draftId: string };

export const draftHandler: OutboxHandler<DraftPayload> = { async send() {} };
