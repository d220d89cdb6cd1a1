import { MINUTE_MS } from '@sorrel/domain';
import { deleteApp } from 'firebase/app';
import { connectEmulators } from '../../../dev/app/connectEmulators';
import { LOOPBACK_HOST } from '../../../dev/emulatorSettings';
import { callFunction } from '../../../src/api/callFunction';
import { createDependencies } from '../../../src/dependencies/createDependencies';
import { createDeviceBackend } from '../../../src/dependencies/createDeviceBackend';
import { createSimulatedServer } from './createSimulatedServer';

/** Nothing connects to these, because `fetch` is replaced. */
const UNUSED_PORTS = { auth: 0, firestore: 0, functions: 0 };
const LATENCY_MS = 20;
const WAIT_TIMEOUT_MS = 10 * MINUTE_MS;

function createDelay(delayMs) {
  return new Promise((resolve) => setTimeout(resolve, delayMs));
}

function createResponse(status, body) {
  const json = JSON.stringify(body);
  return { status, ok: status === 200, json: async () => JSON.parse(json) };
}

/**
 * Runs the real Auth and Functions SDKs against `createSimulatedServer` by replacing `fetch`. Firestore's streaming
 * protocol is not simulated, so a message is sent as a callable. Requires fake timers.
 */
export function createSimulatedEnvironment() {
  const server = createSimulatedServer();
  const users = ['first', 'second'].map((id) => ({ id, email: `${id}@sorrel.test`, password: 'test-password' }));
  const disabledUserIds = new Set();
  let network = { mode: 'connected', stallMs: 0 };

  /** A user's ID token and refresh token are both the user's id. */
  function handleAuthRequest(endpoint, body) {
    const { id, email } = users.find((user) => body.includes(user.id));
    if (disabledUserIds.has(id)) return createResponse(400, { error: { message: 'INVALID_REFRESH_TOKEN' } });
    const bodiesByEndpoint = {
      'accounts:signInWithPassword': { localId: id, idToken: id, refreshToken: id, expiresIn: '3600' },
      'accounts:lookup': { users: [{ localId: id, email }] },
      token: { access_token: id, refresh_token: id, expires_in: '3600' },
    };
    return createResponse(200, bodiesByEndpoint[endpoint]);
  }

  function handleCallable(name, { headers, body }) {
    const callerId = headers.Authorization?.replace('Bearer ', '');
    if (!callerId) return createResponse(401, { error: { status: 'UNAUTHENTICATED' } });
    try {
      return createResponse(200, { result: server.operations[name](callerId, JSON.parse(body).data) });
    } catch ({ reason, details }) {
      return createResponse(400, { error: { status: 'FAILED_PRECONDITION', details: { reason, ...details } } });
    }
  }

  globalThis.fetch = async (url, options) => {
    const { mode, stallMs } = network;
    // A stalled request still arrives, possibly after its timeout and after later requests.
    await createDelay(mode === 'stalled' ? stallMs : LATENCY_MS);
    if (mode === 'cut') throw new TypeError('The connection failed');
    const endpoint = url.split('?')[0].split('/').at(-1);
    const response =
      endpoint in server.operations ? handleCallable(endpoint, options) : handleAuthRequest(endpoint, options.body);
    await createDelay(LATENCY_MS);
    if (mode === 'losingResponses' || network.mode === 'cut') throw new TypeError('The response was lost');
    return response;
  };

  return {
    users,
    practiceId: 'practice',
    patientId: 'patient',
    conversationIds: ['direct', 'group'],
    misattributedRequests: server.misattributedRequests,
    testResults: server.testResults,

    async createClient(device) {
      const backend = connectEmulators(LOOPBACK_HOST, UNUSED_PORTS, (settings) =>
        createDeviceBackend(settings, device),
      );
      const createMessage = (_backend, conversationId, message) =>
        callFunction(backend, 'createMessage', { ...message, conversationId });
      return {
        dependencies: { ...createDependencies(backend, device), createMessage },
        stop: () => deleteApp(backend.app),
      };
    },

    setNetworkMode(mode, stallMs) {
      network = { mode, stallMs };
    },
    setUserDisabled: async ({ id }, isDisabled) => (isDisabled ? disabledUserIds.add(id) : disabledUserIds.delete(id)),
    runTimers: (durationMs) => jest.advanceTimersByTimeAsync(durationMs),

    async waitUntil(isSatisfied) {
      const deadline = Date.now() + WAIT_TIMEOUT_MS;
      for (let intervalMs = 8; !isSatisfied(); intervalMs *= 2) {
        if (Date.now() > deadline) throw new Error(`Timed out waiting until ${isSatisfied}`);
        await jest.advanceTimersByTimeAsync(intervalMs);
      }
    },

    readDraft: async (consultationId) => server.drafts.get(consultationId) ?? null,
    listMessages: async (conversationId) => server.messages.filter((row) => row.conversationId === conversationId),
  };
}
