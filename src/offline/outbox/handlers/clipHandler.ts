import { updateCachedConsultation } from '../../drafts/consultationCache';
import type { DraftIdentity } from '../../drafts/DraftIdentity';
import type { OutboxHandler } from '../OutboxHandler';

export interface LocalClip {
  key: string;
  /** The clip's name in `FileStorage`. */
  localName: string;
  sizeBytes: number;
  durationSeconds: number;
}

export type ClipPayload = DraftIdentity & LocalClip;

export const clipHandler: OutboxHandler<ClipPayload> = {
  async send(payload, context, { signal, reportProgress }) {
    const { consultationId, patientId, key, localName, sizeBytes, durationSeconds } = payload;
    await context.mediaStore.upload(
      { key, localName, sizeBytes, durationSeconds, patientId, parentType: 'consultation', parentId: consultationId },
      reportProgress,
      signal,
    );
    if (signal.aborted) return;

    await updateCachedConsultation(context, payload, (cached) => {
      if (!cached || cached.audioKeys.includes(key)) return cached;
      const audioDurations = { ...cached.audioDurations, [key]: durationSeconds };
      return { ...cached, audioKeys: [...cached.audioKeys, key], audioDurations };
    });
  },

  cleanUp: ({ localName }, { device }) => device.files.remove(localName),
};
