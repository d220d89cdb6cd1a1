import type { Message } from '@sorrel/domain';
import { buildMessagesKey } from '../../../api/chat';
import type { Page } from '../../../api/remoteQuery';
import type { MediaUpload } from '../../../platform/MediaStore';
import type { RemoteCache } from '../../cache/RemoteCache';
import type { OutboxHandler } from '../OutboxHandler';

export interface MessagePayload {
  conversationId: string;
  /** Its `createdAt` is the device's time; the server assigns the stored one. */
  message: Message;
  /** The file of an image or file message. */
  upload: MediaUpload | null;
}

/** Distinguishes a sent payload from a discarded one in `cleanUp`. */
const sentPayloads = new WeakSet<MessagePayload>();

/** Keeps `message` visible after it leaves the outbox, even if no listener receives it before the device is offline. */
async function cacheMessage(cache: RemoteCache, conversationId: string, message: Message): Promise<void> {
  for (const key of cache.listStoredKeys(buildMessagesKey(conversationId))) {
    const page = await cache.restore<Page<Message>>(key);
    if (page?.rows.every((row) => row.id !== message.id)) {
      cache.setData(key, { ...page, rows: [message, ...page.rows] });
    }
  }
}

export const messageHandler: OutboxHandler<MessagePayload> = {
  async send(payload, { backend, cache, mediaStore, createMessage }, { signal, reportProgress }) {
    const { conversationId, message, upload } = payload;
    if (upload) await mediaStore.upload(upload, reportProgress, signal);
    if (signal.aborted) throw new Error(`Sending message "${message.id}" was aborted before its write`);

    const storedMessage = await createMessage(backend, conversationId, message);
    sentPayloads.add(payload);
    await cacheMessage(cache, conversationId, storedMessage);
  },

  async cleanUp(payload, { device, mediaStore }) {
    if (!payload.upload) return;
    // Best effort: discarding must work offline, and no message refers to the media that a failure leaves stored.
    if (!sentPayloads.has(payload)) mediaStore.remove(payload.upload.key).catch(() => {});
    await device.files.remove(payload.upload.localName);
  },
};
