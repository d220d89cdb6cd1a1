import type { Instant } from '@sorrel/domain';

/** `id` and `generation` together identify a blob. */
export interface BlobDescriptor {
  id: string;
  generation: string;
  sizeBytes: number;
}

/** Stores the bytes of media files as immutable chunks. It performs no authorization. */
export interface BlobStore {
  /** Stores a chunk that expires at `expiresAt`. Does nothing when the chunk exists. */
  createChunk(blob: BlobDescriptor, chunkIndex: number, bytes: Buffer, expiresAt: Instant): Promise<void>;
  /** Returns the index of the first missing chunk, or null when none is missing. */
  findMissingChunk(blob: BlobDescriptor): Promise<number | null>;
  /** Removes the expiry from every chunk. Rejects when a chunk is missing. */
  clearExpiry(blob: BlobDescriptor): Promise<void>;
  readChunk(blob: BlobDescriptor, chunkIndex: number): Promise<Buffer>;
  readBlob(blob: BlobDescriptor): Promise<Buffer>;
  deleteBlob(blob: BlobDescriptor): Promise<void>;
}
