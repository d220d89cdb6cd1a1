import type { Firestore } from 'firebase-admin/firestore';
import type { PushGateway } from './PushGateway';

/** Writes each push to the device's `pushMessages` collection, which the app listens to or polls in the background. */
export function createFirestorePushGateway(firestore: Firestore): PushGateway {
  return {
    async send(userId, kind, opaqueId) {
      const devices = await firestore.collection(`users/${userId}/devices`).get();
      await Promise.all(
        devices.docs.map((device) => device.ref.collection('pushMessages').doc(opaqueId).set({ kind, opaqueId })),
      );
    },
  };
}
