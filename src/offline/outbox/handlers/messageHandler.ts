// SKELETON
import type { OutboxHandler } from '../OutboxHandler';

export type MessagePayload = { messageId: string };

export const messageHandler: OutboxHandler<MessagePayload> = { async send() {} };
