import { DAY_MS, MEDIA_PARENT_TYPES, parseRecord, type Instant, type MediaParent } from '@sorrel/domain';
import type { DocumentReference, Transaction } from 'firebase-admin/firestore';
import { boolean, number, object, string, type InferType } from 'yup';
import type { ServerContext } from '../core/context';

const UPLOAD_TTL_MS = 7 * DAY_MS;

export const mediaSchema = object({
  /** The media key. */
  id: string().required(),
  /** Random per document, so a key that is reused after deletion never shares chunks with its earlier upload. */
  generation: string().required(),
  practiceId: string().required(),
  uploaderId: string().required(),
  state: string()
    .required()
    .oneOf(['uploading', 'complete'] as const),
  parentType: string().required().oneOf(MEDIA_PARENT_TYPES),
  parentId: string().required(),
  /** Null for a conversation. */
  patientId: string().nullable().default(null),
  /** Empty until `state` is `complete`. */
  contentType: string().ensure(),
  sizeBytes: number().required(),
  durationSeconds: number().nullable().default(null),
  /** True once a test or a consultation references the key. */
  attached: boolean().default(false),
});
export type Media = InferType<typeof mediaSchema>;

export function getMediaReference(context: ServerContext, key: string): DocumentReference {
  return context.firestore.doc(`media/${key}`);
}

export async function findMedia(transaction: Transaction, context: ServerContext, key: string): Promise<Media | null> {
  return parseRecord(mediaSchema, await transaction.get(getMediaReference(context, key)));
}

/** Returns the `deleteAt` value, read by Firestore's TTL policy, for upload data that is written now. */
export function getUploadExpiry(context: ServerContext): Instant {
  return context.clock.getNow() + UPLOAD_TTL_MS;
}

export function isBoundTo(media: Media, { parentType, parentId, patientId = null }: MediaParent): boolean {
  return media.parentType === parentType && media.parentId === parentId && media.patientId === patientId;
}
