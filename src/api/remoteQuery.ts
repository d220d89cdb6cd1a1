import { parseRecord, parseRecords, type AppError, type RecordSchema } from '@sorrel/domain';
import {
  doc,
  getDocFromServer,
  getDocsFromServer,
  limit,
  onSnapshot,
  query,
  snapshotEqual,
  type Firestore,
  type Query,
  type QuerySnapshot,
  type SnapshotMetadata,
} from 'firebase/firestore';
import type { Backend } from './backend';
import { runRequest, toAppError } from './runRequest';

/** Identifies a query in the cache. */
export interface RemoteQueryKey {
  name: string;
  /** Set on every query of a patient's file, so that losing the patient evicts all of them. */
  patientId?: string;
  /** True keeps the result out of persistent storage. */
  isTransient?: boolean;
  [parameter: string]: string | number | boolean | null | undefined;
}

/** A read from the server, independent of React and of the cache. */
export interface RemoteQuery<Data> {
  key: RemoteQueryKey;
  /** The limit of a paged query. It is not part of `key`: a larger result replaces the smaller one in the cache. */
  rowLimit?: number;
  /** The cache entries to evict when the server denies this query. The default is its own entry. */
  evictOnDenial?: Partial<RemoteQueryKey>;
  fetch(backend: Backend): Promise<Data>;
  subscribe?(backend: Backend, onData: (data: Data) => void, onError: (error: AppError) => void): () => void;
}

export interface Page<Row> {
  rows: Row[];
  /** The limit that the rows were read with. */
  rowLimit: number;
  hasMore: boolean;
}

const LISTEN_OPTIONS = { includeMetadataChanges: true };

/** Ignores `fromCache` snapshots: without a connection the SDK reports an empty one, which is not an empty result. */
function createServerObserver<Snapshot extends { metadata: SnapshotMetadata }>(
  onServerSnapshot: (snapshot: Snapshot) => void,
  onError: (error: AppError) => void,
) {
  return {
    next(snapshot: Snapshot) {
      if (!snapshot.metadata.fromCache) onServerSnapshot(snapshot);
    },
    error: (error: unknown) => onError(toAppError(error)),
  };
}

/** Defines a live read of the document at `path`. Its data is null when the document does not exist. */
export function defineDocumentQuery<Row>(
  key: RemoteQueryKey,
  schema: RecordSchema<Row>,
  path: string,
): RemoteQuery<Row | null> {
  return {
    key,
    fetch: ({ firestore }) => runRequest(async () => parseRecord(schema, await getDocFromServer(doc(firestore, path)))),
    subscribe: ({ firestore }, onData, onError) =>
      onSnapshot(
        doc(firestore, path),
        LISTEN_OPTIONS,
        createServerObserver((snapshot) => onData(parseRecord(schema, snapshot)), onError),
      ),
  };
}

function defineSnapshotQuery<Data>(
  key: RemoteQueryKey,
  buildQuery: (firestore: Firestore) => Query,
  parseSnapshot: (snapshot: QuerySnapshot) => Data,
): RemoteQuery<Data> {
  let lastResult: { snapshot: QuerySnapshot; data: Data } | undefined;

  /** `fetch` and `subscribe` share one server target, so both receive its first snapshot. */
  function parseSnapshotOnce(snapshot: QuerySnapshot): Data {
    if (!lastResult || !snapshotEqual(lastResult.snapshot, snapshot)) {
      lastResult = { snapshot, data: parseSnapshot(snapshot) };
    }
    return lastResult.data;
  }

  return {
    key,
    fetch: ({ firestore }) => runRequest(async () => parseSnapshotOnce(await getDocsFromServer(buildQuery(firestore)))),
    subscribe: ({ firestore }, onData, onError) =>
      onSnapshot(
        buildQuery(firestore),
        LISTEN_OPTIONS,
        createServerObserver<QuerySnapshot>((snapshot) => onData(parseSnapshotOnce(snapshot)), onError),
      ),
  };
}

/** Defines a live read of a list that `buildQuery` bounds. */
export function defineListQuery<Row>(
  key: RemoteQueryKey,
  schema: RecordSchema<Row>,
  buildQuery: (firestore: Firestore) => Query,
): RemoteQuery<Row[]> {
  return defineSnapshotQuery(key, buildQuery, (snapshot) => parseRecords(schema, snapshot.docs));
}

/** Defines a live read of the first `rowLimit` rows of an unbounded list. */
export function definePagedQuery<Row>(
  key: RemoteQueryKey,
  schema: RecordSchema<Row>,
  rowLimit: number,
  buildQuery: (firestore: Firestore) => Query,
): RemoteQuery<Page<Row>> {
  const limitedQuery = defineSnapshotQuery(
    key,
    (firestore) => query(buildQuery(firestore), limit(rowLimit)),
    (snapshot) => ({ rows: parseRecords(schema, snapshot.docs), rowLimit, hasMore: snapshot.size === rowLimit }),
  );
  return { ...limitedQuery, rowLimit };
}
