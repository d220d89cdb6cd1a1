import { HOUR_MS } from '@sorrel/domain';
import { SECOND_PRACTICE } from '../../seed/seedPractices';
import type { Tour } from '../Tour';

export const tour: Tour = {
  login: 'owner',
  async run({ page, t, pressControl, fillField, waitForText, saveScreenshot }) {
    await pressControl(t('common:settings'));
    await waitForText(t('settings:notifications.kinds.booking'));
    await saveScreenshot('settings-top');
    await pressControl(t('settings:practice.switch'));
    await waitForText(SECOND_PRACTICE.name);
    await saveScreenshot('settings-practices');
    await pressControl(t('common:actions.close'));

    await page.evaluate(`
      fakeDevice.lock.setAvailable(true);
      fakeDevice.lock.setResult('failed');
      fakeDevice.permissions.setStatus('notifications', 'denied');
      fakeDevice.lifecycle.setState('active');
    `);
    await pressControl(t('settings:language.title'));
    await saveScreenshot('settings-language');
    await pressControl(t('common:actions.close'));
    await page
      .getByText(t('settings:version', { version: '' }))
      .last()
      .scrollIntoViewIfNeeded();
    await saveScreenshot('settings-bottom');
    await pressControl(t('settings:signOut.action'));
    await saveScreenshot('settings-sign-out');
    await pressControl(t('common:actions.cancel'));

    await pressControl(t('settings:profile.title'));
    await saveScreenshot('settings-profile');
    await page.context().setOffline(true);
    await fillField(t('settings:profile.displayName'), 'Irene Castro de la Fuente');
    await pressControl(t('common:actions.save'));
    await waitForText(t('errors:offline'));
    await saveScreenshot('settings-profile-offline');

    await page.evaluate(`fakeDevice.lifecycle.setState('background')`);
    await page.clock.setSystemTime((await page.evaluate(() => Date.now())) + HOUR_MS);
    await page.evaluate(`fakeDevice.lifecycle.setState('active')`);
    await waitForText(t('appLock:failed'));
    await saveScreenshot('settings-app-lock');
  },
};
