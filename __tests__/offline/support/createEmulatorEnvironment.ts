import { setTimeout } from 'node:timers/promises';
import { consultationSchema, parseRecord } from '@sorrel/domain';
import { createMessage } from '../../../src/api/chat';
import { auth, firestore } from '../../support/admin';
import { createSyncedConversation, listStoredMessages } from '../../support/chatScreens';
import { createSyncedPractice } from '../../support/createSyncedPractice';
import { createTestClient } from '../../support/createTestClient';
import { waitUntil } from '../../support/waitUntil';

/** The interface of `createSimulatedEnvironment`, on the emulators and in real time. */
export async function createEmulatorEnvironment() {
  const { practiceId, owner, createMember, createPatient } = await createSyncedPractice();
  const [colleague, patient] = await Promise.all([createMember('owner'), createPatient()]);
  const users = [owner, colleague];
  const conversations = await Promise.all(
    [{}, { kind: 'group', title: 'Runners' }].map((fields) => createSyncedConversation([patient], users, fields)),
  );
  let proxy;
  let proxyMode = 'connected';

  return {
    users,
    practiceId,
    patientId: patient.id,
    conversationIds: conversations.map(({ id }) => id),
    // The rules and the callables refuse such a request, and a refused item fails the schedule.
    misattributedRequests: [],

    async createClient(device) {
      const client = await createTestClient(device, { proxyMode });
      proxy = client.proxy;
      return { ...client, dependencies: { ...client.dependencies, createMessage } };
    },

    setNetworkMode(mode) {
      proxyMode = mode;
      proxy.setMode(mode);
    },
    setUserDisabled: ({ id }, disabled) => auth.updateUser(id, { disabled }),
    runTimers: setTimeout,
    waitUntil: (isSatisfied) => waitUntil(() => expect(isSatisfied()).toBeTruthy()),

    readDraft: async (id) => parseRecord(consultationSchema, await firestore.doc(`consultations/${id}`).get()),
    listMessages: (id) => listStoredMessages({ id }),
  };
}
