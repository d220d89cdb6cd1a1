import { initializeApp } from 'firebase-admin/app';
import { getAuth } from 'firebase-admin/auth';
import { getFirestore } from 'firebase-admin/firestore';
import type { ServerContext } from '../functions/src/core/context';

export type ProjectConnection = Pick<ServerContext, 'auth' | 'firestore'>;

/** Uses Application Default Credentials. `projectId` is required, so that their default project is never modified. */
export function connectProject(projectId: string | undefined): ProjectConnection {
  if (!projectId) throw new Error('--project PROJECT_ID is required');
  const app = initializeApp({ projectId });
  return { auth: getAuth(app), firestore: getFirestore(app) };
}
