import { randomUUID } from 'node:crypto';
import { readFileSync } from 'node:fs';
import path from 'node:path';
import { initializeTestEnvironment } from '@firebase/rules-unit-testing';
import { doc, setLogLevel, writeBatch } from 'firebase/firestore';
import { LOOPBACK_HOST } from '../../../dev/emulatorSettings';
import { testBackend } from '../../support/testBackend';
import { createRulesClient } from './createRulesClient';

export const RULES_SOURCE = readFileSync(path.join(__dirname, '../../../firestore.rules'), 'utf8');

/** Registers hooks that load the rules into a project of the test file's own, in which no trigger runs. */
export function setUpRulesEnvironment() {
  const clientsByUserId = new Map();
  let environment;

  beforeAll(async () => {
    // The SDK logs every denied write.
    setLogLevel('silent');
    environment = await initializeTestEnvironment({
      projectId: `demo-rules-${randomUUID().slice(0, 8)}`,
      firestore: { host: LOOPBACK_HOST, port: testBackend.ports.firestore, rules: RULES_SOURCE },
    });
  });

  afterAll(async () => {
    await environment.clearFirestore();
    await environment.cleanup();
  });

  /** Returns the client authenticated as `userId`, or the unauthenticated client for null. */
  function getClient(userId) {
    if (!clientsByUserId.has(userId)) {
      const context = userId ? environment.authenticatedContext(userId) : environment.unauthenticatedContext();
      clientsByUserId.set(userId, createRulesClient(context.firestore()));
    }
    return clientsByUserId.get(userId);
  }

  /** Writes `fieldsByPath` with the rules disabled. A null value deletes the document. */
  function seedDocuments(fieldsByPath) {
    return environment.withSecurityRulesDisabled((context) => {
      const firestore = context.firestore();
      const batch = writeBatch(firestore);
      for (const [documentPath, fields] of Object.entries(fieldsByPath)) {
        if (fields) batch.set(doc(firestore, documentPath), fields);
        else batch.delete(doc(firestore, documentPath));
      }
      return batch.commit();
    });
  }

  return { getClient, seedDocuments };
}
