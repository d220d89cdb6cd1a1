import { screen } from '@testing-library/react-native';
import { createFakeClock } from '../../dev/fakes/createFakeClock';
import { createFakeDevice } from '../../dev/fakes/createFakeDevice';
import { LOOPBACK_HOST, PROJECT_ID } from '../../dev/emulatorSettings';
import { auth } from '../support/admin';
import { createSyncedPractice } from '../support/createSyncedPractice';
import { createTestUser } from '../support/createTestPractice';
import { extractCode, listMail } from '../support/mail';
import { renderApp } from '../support/renderApp';
import { backdateSignInCode, buildWrongCode } from '../support/signInCodes';
import { testBackend } from '../support/testBackend';
import { fillField, findField, pressButton } from '../support/userActions';

async function expectAgenda(practiceName = 'Riverside Nutrition') {
  expect(await screen.findByRole('heading', { name: 'Agenda' })).toBeOnTheScreen();
  expect(screen.getByText(practiceName)).toBeOnTheScreen();
}

async function submitPassword({ email, password }) {
  await fillField('Email', email);
  await fillField('Password', password);
  await pressButton('Sign in');
}

/** Requests a code through the app and returns the one that was mailed. */
async function requestCode(email) {
  await fillField('Email', email);
  await pressButton('Send me a code');
  await findField('Six-digit code');
  return extractCode(listMail(email).at(-1));
}

async function listPasswordResetEmails() {
  const url = `http://${LOOPBACK_HOST}:${testBackend.ports.auth}/emulator/v1/projects/${PROJECT_ID}/oobCodes`;
  const { oobCodes } = await (await fetch(url)).json();
  return oobCodes.map((oobCode) => oobCode.email);
}

describe('emailed code', () => {
  test('check 1: entering the emailed code opens the agenda of the user’s practice', async () => {
    const { owner } = await createSyncedPractice();
    await renderApp();

    await fillField('Six-digit code', await requestCode(owner.email));

    await expectAgenda();
  });

  test('check 2: a code issued 11 minutes earlier shows "Code expired" and can be resent', async () => {
    const { owner } = await createSyncedPractice();
    await renderApp();
    const expiredCode = await requestCode(owner.email);
    await backdateSignInCode(owner.email, 11);

    await fillField('Six-digit code', expiredCode);

    expect(await screen.findByText('Code expired')).toBeOnTheScreen();
    await pressButton('Resend code');
    await screen.findByText(/^A new code is on its way/);
    await fillField('Six-digit code', extractCode(listMail(owner.email)[1]));
    await expectAgenda();
  });

  test('accepts a code pasted with a space after a wrong one', async () => {
    const { owner } = await createSyncedPractice();
    await renderApp();
    const code = await requestCode(owner.email);
    await fillField('Six-digit code', buildWrongCode(code));
    await screen.findByText(/^That code isn’t right/);

    await fillField('Six-digit code', `${code.slice(0, 3)} ${code.slice(3)}`);

    await expectAgenda();
  });

  test('shows "Too many attempts" for the right code after five wrong ones', async () => {
    const { email, api } = await createTestUser();
    await renderApp();
    const code = await requestCode(email);
    const wrongCode = buildWrongCode(code);
    await Promise.allSettled(Array.from({ length: 5 }, () => api.verifyCode({ email, code: wrongCode })));

    await fillField('Six-digit code', code);

    expect(await screen.findByText(/^Too many attempts/)).toBeOnTheScreen();
  });

  test('keeps a verified code usable after its token exchange fails', async () => {
    const { owner } = await createSyncedPractice();
    const app = await renderApp();
    const code = await requestCode(owner.email);
    app.proxy.setMode('cut', ['auth']);
    await fillField('Six-digit code', code);
    await screen.findByText(/^Sorrel can’t be reached/);

    app.proxy.setMode('connected');
    await pressButton('Sign in');

    await expectAgenda();
  });

  test('enables resending when the countdown ends', async () => {
    const user = await createTestUser();
    const clock = createFakeClock();
    await renderApp({ clock });
    await requestCode(user.email);
    expect(screen.getByText('Resend code in 30 s')).toBeOnTheScreen();

    clock.advanceBy(30_000);

    expect(await screen.findByRole('button', { name: 'Resend code' })).toBeEnabled();
  });

  test('opens code entry for a code that was sent within the resend interval', async () => {
    const { owner } = await createSyncedPractice();
    await renderApp();
    await owner.api.requestCode({ email: owner.email });

    await fillField('Email', owner.email);
    await pressButton('Send me a code');

    expect(await findField('Six-digit code')).toBeOnTheScreen();
  });

  test('mails the code in the phone’s language', async () => {
    const user = await createTestUser();
    const device = createFakeDevice();
    device.settings.setLanguageTags(['fr-FR', 'es-MX']);
    await renderApp({ device });

    await fillField('Correo electrónico', user.email);
    await pressButton('Enviarme un código');

    await findField('Código de seis dígitos');
    expect(listMail(user.email)[0].text).toMatch(/^Tu código/);
  });
});

describe('password', () => {
  test('ignores the case and surrounding spaces of the email address', async () => {
    const { owner } = await createSyncedPractice();
    await renderApp();

    await submitPassword({ ...owner, email: ` ${owner.email.toUpperCase()} ` });

    await expectAgenda();
  });

  test('shows each invalid field’s error', async () => {
    await renderApp();

    await submitPassword({ email: 'irene@', password: '' });

    expect(await screen.findByText('Enter an email address like name@example.com.')).toBeOnTheScreen();
    expect(await findField('Password')).toHaveProp('accessibilityHint', 'Fill in this field.');
  });

  test.each([
    ['a wrong password', 'connected', /^Wrong email or password/],
    ['an unreachable service', 'cut', /^Sorrel can’t be reached/],
  ])('shows %s inline and stores nothing', async (_title, networkMode, expectedMessage) => {
    const user = await createTestUser();
    const app = await renderApp();
    app.setNetworkMode(networkMode);

    await submitPassword({ ...user, password: 'wrong-password' });

    expect(await screen.findByText(expectedMessage)).toBeOnTheScreen();
    expect([...app.device.storage.entries.keys()]).toEqual([]);
  });

  test('reveals the password on request', async () => {
    await renderApp();
    expect(await findField('Password')).toHaveProp('secureTextEntry', true);

    await pressButton('Show password');

    expect(await findField('Password')).toHaveProp('secureTextEntry', false);
  });

  test.each([true, false])('confirms a password reset in the same words when hasAccount is %s', async (hasAccount) => {
    const email = hasAccount ? (await createTestUser()).email : 'unknown@sorrel.test';
    await renderApp();
    await fillField('Email', email);
    await pressButton('Forgot password?');

    await pressButton('Send reset link');

    await screen.findByText(`If ${email} has an account, a link to choose a new password is on its way.`);
    expect((await listPasswordResetEmails()).includes(email)).toBe(hasAccount);
  });
});

describe('session', () => {
  test('stays signed in across a restart without a connection', async () => {
    const { owner } = await createSyncedPractice();
    const app = await renderApp();
    await submitPassword(owner);
    await expectAgenda();
    app.setOnline(false);

    await app.restart();

    await expectAgenda();
  });

  test('returns to sign-in with a notice and the email when Auth refuses the refresh', async () => {
    const { owner } = await createSyncedPractice();
    const app = await renderApp({ user: owner });
    await expectAgenda();

    await auth.updateUser(owner.id, { disabled: true });
    app.device.lifecycle.setState('active');

    expect(await screen.findByText(/^Your session has expired.*unsent/)).toBeOnTheScreen();
    expect(await findField('Email')).toHaveDisplayValue(owner.email);
  });

  test('asks a member of two practices to choose one, and remembers it', async () => {
    const { owner } = await createSyncedPractice();
    const secondPractice = await createSyncedPractice({ name: 'Hillview Sports Clinic' });
    await secondPractice.createMember('assistant', { user: owner });
    const app = await renderApp({ user: owner });

    await pressButton(/Hillview Sports Clinic/);

    await expectAgenda('Hillview Sports Clinic');
    await app.restart();
    await expectAgenda('Hillview Sports Clinic');
  });

  test('explains a missing membership until one is granted', async () => {
    const [user, { createMember }] = await Promise.all([createTestUser(), createSyncedPractice()]);
    await renderApp({ user });
    await screen.findByRole('heading', { name: 'No practice yet' });
    expect(screen.getByRole('button', { name: 'Sign out' })).toBeEnabled();

    await createMember('assistant', { user });

    await expectAgenda();
  });

  test('offers sign-out when the memberships cannot be loaded', async () => {
    const app = await renderApp({ user: await createTestUser() });
    app.setOnline(false);
    await screen.findByText('Not saved on this phone');

    await pressButton('Sign out');
    await screen.findByText('Sign out of Sorrel?');
    await pressButton('Sign out');

    expect(await findField('Email')).toHaveDisplayValue('');
  });
});
