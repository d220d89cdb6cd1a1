import { randomUUID } from 'node:crypto';
import { MAIN_PRACTICE } from '../../seed/seedPractices';
import { TEST_LOGINS } from '../../seed/testLogins';
import type { Tour } from '../Tour';

export const tour: Tour = {
  async run({ page, admin, t, pressControl, fillField, waitForText, saveScreenshot }) {
    // A new account per run, because code requests are rate limited per address.
    const account = { email: `dana.${randomUUID().slice(0, 4)}@sorrel.test`, password: randomUUID() };
    const { uid } = await admin.auth.createUser(account);

    await waitForText(t('signIn:introduction'));
    await saveScreenshot('signIn-empty');
    await fillField(t('signIn:email'), account.email);
    await fillField(t('signIn:password'), 'wrong-password');
    await pressControl(t('signIn:submit'));
    await waitForText(t('errors:wrong_password'));
    await saveScreenshot('signIn-error');

    await pressControl(t('signIn:forgotPassword'));
    await page.context().setOffline(true);
    await pressControl(t('signIn:reset.submit'));
    await waitForText(t('errors:offline'));
    await saveScreenshot('signIn-reset-offline');
    await page.context().setOffline(false);
    await pressControl(t('signIn:reset.submit'));
    await waitForText(t('signIn:reset.sentHeading'));
    await saveScreenshot('signIn-reset-sent');
    await pressControl(t('signIn:reset.backToSignIn'));

    await pressControl(t('signIn:requestCode'));
    await fillField(t('signIn:code.label'), '012 345');
    await waitForText(t('errors:code_invalid'));
    await saveScreenshot('signIn-code-error');
    await pressControl(t('common:actions.back'));

    await fillField(t('signIn:password'), account.password);
    await pressControl(t('signIn:submit'));
    await waitForText(t('signIn:noPractice.heading'));
    await saveScreenshot('signIn-no-practice');
    await pressControl(t('settings:signOut.action'));
    await page
      .getByRole('dialog')
      .getByRole('button', { name: t('settings:signOut.action') })
      .click();
    await admin.auth.deleteUser(uid);

    const ownerLogin = TEST_LOGINS.find(({ role }) => role === 'owner');
    if (!ownerLogin) throw new Error('TEST_LOGINS has no login with the role "owner"');
    await fillField(t('signIn:email'), ownerLogin.email);
    await fillField(t('signIn:password'), ownerLogin.password);
    await pressControl(t('signIn:submit'));
    await waitForText(MAIN_PRACTICE.name);
    await saveScreenshot('signIn-practice-picker');
  },
};
