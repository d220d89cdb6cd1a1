import { number, object, string, type InferType } from 'yup';
import { LIMITS } from '../limits';
import { idField, toMessage } from '../requestFields';
import { MEDIA_CHUNK_SIZE_BYTES, MEDIA_PARENT_TYPES } from './mediaRules';

const MAX_CHUNK_BASE64_LENGTH = Math.ceil(MEDIA_CHUNK_SIZE_BYTES / 3) * 4;

export const mediaRequestSchema = object({ key: idField });
export type MediaRequest = InferType<typeof mediaRequestSchema>;

export const startMediaUploadRequestSchema = mediaRequestSchema.shape({
  parentType: string().required().oneOf(MEDIA_PARENT_TYPES),
  parentId: idField,
  /** Required unless `parentType` is `conversation`. */
  patientId: idField.notRequired().when('parentType', { is: 'conversation', otherwise: (field) => field.required() }),
  sizeBytes: number().integer().min(0).required(),
  /** Required when `parentType` is `consultation`. */
  durationSeconds: number()
    .min(0)
    .max(LIMITS.clipDurationSeconds, toMessage('clip_too_long'))
    .notRequired()
    .when('parentType', { is: 'consultation', then: (field) => field.required() }),
});
export type StartMediaUploadRequest = InferType<typeof startMediaUploadRequestSchema>;

/** The record that a media key is bound to. */
export type MediaParent = Pick<StartMediaUploadRequest, 'parentType' | 'parentId' | 'patientId'>;

export const uploadMediaChunkRequestSchema = mediaRequestSchema.shape({
  chunkIndex: number().integer().min(0).required(),
  base64: string()
    .required()
    .max(MAX_CHUNK_BASE64_LENGTH)
    .matches(/^[A-Za-z0-9+/]*={0,2}$/),
});
export type UploadMediaChunkRequest = InferType<typeof uploadMediaChunkRequestSchema>;
