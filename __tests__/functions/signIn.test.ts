import { randomUUID } from 'node:crypto';
import { HOUR_MS, MINUTE_MS } from '@sorrel/domain';
import { LOOPBACK_HOST, PROJECT_ID } from '../../dev/emulatorSettings';
import { createFakeClock } from '../../dev/fakes/createFakeClock';
import { getSignInCodeReference } from '../../functions/src/signIn/signInCodeStore';
import { auth, createDocument } from '../support/admin';
import { countOutcomes, getOutcome } from '../support/countOutcomes';
import { createApi, createServerContext } from '../support/createApi';
import { extractCode, listMail } from '../support/mail';
import { backdateSignInCode, buildWrongCode } from '../support/signInCodes';
import { testBackend } from '../support/testBackend';

function createSignInClient() {
  const email = `${randomUUID()}@sorrel.test`;
  const clock = createFakeClock();
  const sendMail = jest.fn();
  const api = createApi(null, { clock, mailer: { sendMail } });

  /** Returns the code of the latest mail, if any. */
  async function requestCode(fields = {}) {
    await api.requestCode({ email, ...fields });
    return sendMail.mock.lastCall && extractCode(sendMail.mock.lastCall[0]);
  }
  return { email, clock, sendMail, api, requestCode, verifyCode: (code) => api.verifyCode({ email, code }) };
}

async function createAccount(fields = {}) {
  const client = createSignInClient();
  const { uid } = await auth.createUser({ email: client.email, ...fields });
  return { ...client, userId: uid };
}

function getTokenUserId({ token }) {
  return JSON.parse(Buffer.from(token.split('.')[1], 'base64url').toString()).uid;
}

test('signs in with a code delivered over SMTP through the Functions emulator', async () => {
  const { email, userId } = await createAccount();
  async function callFunction(name, data) {
    const url = `http://${LOOPBACK_HOST}:${testBackend.ports.functions}/${PROJECT_ID}/us-central1/${name}`;
    const headers = { 'Content-Type': 'application/json' };
    return (await fetch(url, { method: 'POST', headers, body: JSON.stringify({ data }) })).json();
  }

  await callFunction('requestCode', { email });
  const { result } = await callFunction('verifyCode', { email, code: extractCode(listMail(email)[0]) });

  expect(getTokenUserId(result)).toBe(userId);
});

describe('requestCode', () => {
  test.each([
    [undefined, 'Your Sorrel sign-in code'],
    ['es', 'Tu código de acceso a Sorrel'],
    ['pt', 'Seu código de acesso ao Sorrel'],
  ])('with language %s sends "%s"', async (language, subject) => {
    const { email, requestCode, sendMail } = await createAccount();

    await requestCode({ language });

    expect(sendMail.mock.calls).toEqual([[expect.objectContaining({ to: email, subject })]]);
  });

  test('prefers the language of the profile', async () => {
    const { userId, requestCode, sendMail } = await createAccount();
    await createDocument('users', { id: userId, language: 'pt' });

    await requestCode({ language: 'es' });

    expect(sendMail.mock.lastCall[0].subject).toBe('Seu código de acesso ao Sorrel');
  });

  test('stores only a keyed hash and counters, to be deleted after a day', async () => {
    const { email, clock, requestCode } = await createAccount();

    await requestCode();

    const { deleteAt, ...fields } = (await getSignInCodeReference(createServerContext(), email).get()).data();
    expect(Object.keys(fields).sort()).toEqual(['attemptCount', 'codeHash', 'expiresAt', 'requestTimes']);
    expect(fields.codeHash).toMatch(/^[0-9a-f]{64}$/);
    expect(deleteAt.toMillis()).toBe(clock.getNow() + 24 * HOUR_MS);
  });

  test.each([
    ['one code per 30 seconds', 1, 10_000, 'code_requested_too_soon', 20],
    ['five codes an hour', 5, MINUTE_MS, 'too_many_code_requests', 55 * 60],
    ['five codes an hour, up to its last seconds,', 5, 718_000, 'too_many_code_requests', 10],
    ['ten codes a day', 10, HOUR_MS, 'too_many_code_requests', 14 * 3600],
  ])('allows %s and reports the exact delay', async (_, requestCount, intervalMs, reason, retryAfterSeconds) => {
    const { clock, requestCode, sendMail } = await createAccount();
    for (let requestIndex = 0; requestIndex < requestCount; requestIndex++) {
      await requestCode();
      clock.advanceBy(intervalMs);
    }

    await expect(requestCode()).rejects.toMatchObject({ details: { reason, retryAfterSeconds } });
    clock.advanceBy(retryAfterSeconds * 1000);
    await requestCode();

    expect(sendMail).toHaveBeenCalledTimes(requestCount + 1);
  });

  test('sends one mail for ten parallel requests', async () => {
    const { requestCode, sendMail } = await createAccount();

    const outcomes = await countOutcomes(Array.from({ length: 10 }, () => requestCode()));

    expect(outcomes).toEqual({ success: 1, code_requested_too_soon: 9 });
    expect(sendMail).toHaveBeenCalledTimes(1);
  });

  test('logs an SMTP failure and reveals the address in neither the response nor the log', async () => {
    const { email, userId, api, sendMail } = await createAccount();
    const logError = jest.spyOn(require('firebase-functions/logger'), 'error').mockReturnValueOnce();
    sendMail.mockRejectedValue(Object.assign(new Error(`Rejected ${email}`), { code: 'EENVELOPE' }));

    await expect(api.requestCode({ email })).resolves.toBeNull();

    expect(logError).toHaveBeenCalledWith('Sending the sign-in mail failed', { userId, errorCode: 'EENVELOPE' });
  });
});

describe('verifyCode', () => {
  test('accepts a padded mixed-case email and a pasted code', async () => {
    const { email, userId, api, requestCode } = await createAccount();
    const code = await requestCode({ email: ` ${email.toUpperCase()} ` });

    const response = await api.verifyCode({ email: `${email} `, code: `${code.slice(0, 3)} ${code.slice(3)}` });

    expect(getTokenUserId(response)).toBe(userId);
  });

  test('accepts a code once, even in parallel requests', async () => {
    const { requestCode, verifyCode } = await createAccount();
    const code = await requestCode();

    expect(await countOutcomes([code, code, code].map(verifyCode))).toEqual({ success: 1, code_invalid: 2 });
  });

  test.each([
    [9, 'success'],
    [10, 'code_expired'],
  ])('a code issued %i minutes earlier ends with %s', async (minuteCount, expectedOutcome) => {
    const { email, requestCode, verifyCode } = await createAccount();
    const code = await requestCode();
    await backdateSignInCode(email, minuteCount);

    expect(await getOutcome(verifyCode(code))).toBe(expectedOutcome);
  });

  test('rejects a code once a newer one is issued', async () => {
    const { clock, requestCode, verifyCode } = await createAccount();
    const previousCode = await requestCode();
    clock.advanceBy(MINUTE_MS);
    await requestCode();

    await expect(verifyCode(previousCode)).rejects.toMatchObject({ reason: 'code_invalid' });
  });

  test('rejects a code for an address that requested none', async () => {
    const [first, second] = await Promise.all([createAccount(), createAccount()]);

    await expect(second.verifyCode(await first.requestCode())).rejects.toMatchObject({ reason: 'code_invalid' });
  });

  test.each([
    [4, 'success'],
    [5, 'too_many_attempts'],
  ])('the right code after %i wrong ones ends with %s', async (attemptCount, expectedOutcome) => {
    const { requestCode, verifyCode } = await createAccount();
    const code = await requestCode();
    await Promise.allSettled(Array(attemptCount).fill(buildWrongCode(code)).map(verifyCode));

    expect(await getOutcome(verifyCode(code))).toBe(expectedOutcome);
  });

  test('gives fifty parallel guesses five attempts', async () => {
    const { requestCode, verifyCode } = await createAccount();
    const wrongCode = buildWrongCode(await requestCode());

    const outcomes = await countOutcomes(Array(50).fill(wrongCode).map(verifyCode));

    expect(outcomes).toEqual({ code_invalid: 5, too_many_attempts: 45 });
  });

  test('issues no token to an account disabled after its code was sent', async () => {
    const { userId, requestCode, verifyCode } = await createAccount();
    const code = await requestCode();
    await auth.updateUser(userId, { disabled: true });

    await expect(verifyCode(code)).rejects.toMatchObject({ reason: 'code_invalid' });
  });
});

test.each([
  ['an unknown', () => createSignInClient()],
  ['a disabled', () => createAccount({ disabled: true })],
])('%s address gets the responses of a known one, and no mail', async (_, createClient) => {
  async function listOutcomes({ clock, requestCode, verifyCode }) {
    const wrongCode = buildWrongCode(await requestCode());
    const outcomes = [await getOutcome(requestCode()), await countOutcomes(Array(6).fill(wrongCode).map(verifyCode))];
    clock.advanceBy(11 * MINUTE_MS);
    return [...outcomes, await getOutcome(verifyCode(wrongCode))];
  }
  const client = await createClient();

  expect(await listOutcomes(client)).toEqual(await listOutcomes(await createAccount()));
  expect(client.sendMail).not.toHaveBeenCalled();
});
