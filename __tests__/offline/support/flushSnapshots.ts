import { doc, getDocFromServer } from 'firebase/firestore';

/**
 * Delivers the changes that the listeners of `backend` have received. After a write that denies one listener, the
 * emulator omits the message that completes the snapshot of the others; it sends one after any permitted read.
 * The rules always permit reading the user's own note templates, and `missing` has no listener to answer from.
 */
export async function flushSnapshots(backend) {
  await getDocFromServer(doc(backend.firestore, `users/${backend.auth.currentUser.uid}/noteTemplates/missing`));
}
