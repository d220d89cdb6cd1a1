import { systemClock } from '@sorrel/domain';
import { createFirestorePushGateway } from '../../functions/src/notifications/createFirestorePushGateway';
import { auth, firestore } from './admin';

/** Returns a `ServerContext` on the test emulators. `overrides` replaces dependencies such as `clock` or `mailer`. */
export function createServerContext(overrides = {}) {
  return {
    auth,
    firestore,
    clock: systemClock,
    mailer: { sendMail: jest.fn() },
    pushGateway: createFirestorePushGateway(firestore),
    getSigningKey: () => 'local-signing-key',
    ...overrides,
  };
}

function cloneAsJson(value) {
  return JSON.parse(JSON.stringify(value ?? null));
}

/**
 * Returns the callables as methods, called as `userId` (null for no sign-in). They run in the test's process, which
 * permits injected dependencies and unlimited concurrency; rendered-app tests call them through the Functions emulator.
 * A refusal rejects with an `HttpsError` that also has `reason`.
 */
export function createApi(userId, contextOverrides = {}) {
  async function runCallable(name, request) {
    // Required on first use, so that rendered-app tests do not load the server.
    const { createFunctions } = require('../../functions/src/createFunctions');
    const callable = createFunctions(createServerContext(contextOverrides))[name];
    try {
      return cloneAsJson(
        await callable.run({ auth: userId ? { uid: userId } : undefined, data: cloneAsJson(request) }),
      );
    } catch (error) {
      throw Object.assign(error, { reason: error.details?.reason });
    }
  }

  return new Proxy(
    {},
    { get: (_target, name) => (name === 'then' ? undefined : (request) => runCallable(name, request)) },
  );
}
