import type { CallContext } from '../core/context';
import type { BlobStore } from './BlobStore';

export interface MediaContext extends CallContext {
  blobStore: BlobStore;
}
