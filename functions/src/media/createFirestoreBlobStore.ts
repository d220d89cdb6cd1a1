import { countMediaChunks } from '@sorrel/domain';
import {
  FieldValue,
  GrpcStatus,
  Timestamp,
  type DocumentReference,
  type DocumentSnapshot,
  type Firestore,
} from 'firebase-admin/firestore';
import type { BlobDescriptor, BlobStore } from './BlobStore';

function isAlreadyExistsError(error: unknown): boolean {
  return typeof error === 'object' && error !== null && 'code' in error && error.code === GrpcStatus.ALREADY_EXISTS;
}

function getChunkBytes(chunk: DocumentSnapshot): Buffer {
  if (!chunk.exists) throw new Error(`Chunk ${chunk.ref.path} does not exist`);
  return chunk.get('bytes');
}

/**
 * Stores each chunk in `media/{id}/chunks/{generation}-{chunkIndex}`.
 * Chunks are written one per commit, because a commit may modify at most 10 MiB of documents.
 */
export function createFirestoreBlobStore(firestore: Firestore): BlobStore {
  function getChunkReference(blob: BlobDescriptor, chunkIndex: number): DocumentReference {
    return firestore.doc(`media/${blob.id}/chunks/${blob.generation}-${chunkIndex}`);
  }

  function listChunkReferences(blob: BlobDescriptor): DocumentReference[] {
    return Array.from({ length: countMediaChunks(blob.sizeBytes) }, (_, index) => getChunkReference(blob, index));
  }

  return {
    async createChunk(blob, chunkIndex, bytes, expiresAt) {
      try {
        await getChunkReference(blob, chunkIndex).create({ bytes, deleteAt: Timestamp.fromMillis(expiresAt) });
      } catch (error) {
        if (!isAlreadyExistsError(error)) throw error;
      }
    },

    async findMissingChunk(blob) {
      // The field mask excludes `bytes` from the response.
      const chunks = await firestore.getAll(...listChunkReferences(blob), { fieldMask: ['deleteAt'] });
      const chunkIndex = chunks.findIndex((chunk) => !chunk.exists);
      return chunkIndex === -1 ? null : chunkIndex;
    },

    async clearExpiry(blob) {
      await Promise.all(listChunkReferences(blob).map((chunk) => chunk.update({ deleteAt: FieldValue.delete() })));
    },

    async readChunk(blob, chunkIndex) {
      return getChunkBytes(await getChunkReference(blob, chunkIndex).get());
    },

    async readBlob(blob) {
      const chunks = await firestore.getAll(...listChunkReferences(blob));
      return Buffer.concat(chunks.map(getChunkBytes));
    },

    async deleteBlob(blob) {
      await Promise.all(listChunkReferences(blob).map((chunk) => chunk.delete()));
    },
  };
}
