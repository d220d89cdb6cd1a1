import {
  addDoc,
  collection,
  collectionGroup,
  count,
  deleteDoc,
  doc,
  getAggregateFromServer,
  getDocFromServer,
  getDocsFromServer,
  query,
  setDoc,
  sum,
  updateDoc,
  where,
} from 'firebase/firestore';

/** Resolves to `allowed` or `denied`. Any error other than `permission-denied` is rethrown. */
async function getDecision(request) {
  try {
    await request;
    return 'allowed';
  } catch (error) {
    if (error.code !== 'permission-denied') throw error;
    return 'denied';
  }
}

/** Each method sends one request and resolves to the rules' decision. `filters` maps fields to required values. */
export function createRulesClient(firestore) {
  function buildQuery(source, filters = {}, constraints = []) {
    const equalityFilters = Object.entries(filters).map(([field, value]) => where(field, '==', value));
    return query(source, ...equalityFilters, ...constraints);
  }

  return {
    getDocument: (path) => getDecision(getDocFromServer(doc(firestore, path))),
    listDocuments: (path, filters, constraints) =>
      getDecision(getDocsFromServer(buildQuery(collection(firestore, path), filters, constraints))),
    listCollectionGroup: (collectionId, filters) =>
      getDecision(getDocsFromServer(buildQuery(collectionGroup(firestore, collectionId), filters))),
    aggregateAmounts: (path, filters, constraints) =>
      getDecision(
        getAggregateFromServer(buildQuery(collection(firestore, path), filters, constraints), {
          totalAmount: sum('amount'),
          rowCount: count(),
        }),
      ),
    addDocument: (path, fields) => getDecision(addDoc(collection(firestore, path), fields)),
    setDocument: (path, fields, options = {}) => getDecision(setDoc(doc(firestore, path), fields, options)),
    updateDocument: (path, fields) => getDecision(updateDoc(doc(firestore, path), fields)),
    deleteDocument: (path) => getDecision(deleteDoc(doc(firestore, path))),
  };
}
