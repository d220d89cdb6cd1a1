import { randomUUID } from 'node:crypto';
import { initializeApp } from 'firebase-admin/app';
import { getAuth, type Auth } from 'firebase-admin/auth';
import type { Firestore } from 'firebase-admin/firestore';
import { LOOPBACK_HOST, PROJECT_ID, type EmulatorPorts } from '../emulatorSettings';
import { getEmulatorFirestore } from './getEmulatorFirestore';

export interface AdminConnection {
  auth: Auth;
  firestore: Firestore;
}

/** Connects the Admin SDK, which bypasses the security rules, to the emulators on `ports`. */
export function connectAdmin(ports: EmulatorPorts): AdminConnection {
  process.env.METADATA_SERVER_DETECTION = 'none';
  process.env.FIREBASE_AUTH_EMULATOR_HOST = `${LOOPBACK_HOST}:${ports.auth}`;
  process.env.FIRESTORE_EMULATOR_HOST = `${LOOPBACK_HOST}:${ports.firestore}`;
  const app = initializeApp({ projectId: PROJECT_ID }, randomUUID());
  return { auth: getAuth(app), firestore: getEmulatorFirestore(app) };
}
