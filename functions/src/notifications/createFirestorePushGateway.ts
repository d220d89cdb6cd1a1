import { DAY_MS } from '@sorrel/domain';
import type { Firestore, QueryDocumentSnapshot, Timestamp } from 'firebase-admin/firestore';
import type { PushGateway } from './PushGateway';

/** The app registers at every launch, so an older registration is taken to belong to an uninstalled app. */
const MAX_REGISTRATION_AGE_MS = 90 * DAY_MS;

function isRegistrationExpired(device: QueryDocumentSnapshot): boolean {
  const registeredAt: Timestamp = device.get('registeredAt') ?? device.updateTime;
  return device.readTime.toMillis() - registeredAt.toMillis() > MAX_REGISTRATION_AGE_MS;
}

/**
 * Writes each push to the device's `pushMessages` collection, which the app listens to or polls in the background.
 * A device whose registration has expired is deleted instead, with its undelivered pushes.
 */
export function createFirestorePushGateway(firestore: Firestore): PushGateway {
  return {
    async send(userId, kind, opaqueId) {
      const devices = await firestore.collection(`users/${userId}/devices`).get();
      await Promise.all(
        devices.docs.map((device) =>
          isRegistrationExpired(device)
            ? firestore.recursiveDelete(device.ref)
            : device.ref.collection('pushMessages').doc(opaqueId).set({ kind, opaqueId }),
        ),
      );
    },
  };
}
