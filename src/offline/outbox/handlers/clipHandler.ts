// SKELETON
import type { OutboxHandler } from '../OutboxHandler';

export type ClipPayload = { clipId: string };

export const clipHandler: OutboxHandler<ClipPayload> = { async send() {} };
