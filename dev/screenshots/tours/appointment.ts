import type { Tour } from '../Tour';

export const tour: Tour = {
  login: 'owner',
  async run({ page, t, pressControl, fillField, waitForText, saveScreenshot }) {
    await pressControl('Amara Okafor');
    await waitForText(t('patients:sexes.female'));
    await saveScreenshot('appointment-pending');
    await pressControl(t('common:actions.back'));

    await pressControl('Lucía Fernández');
    await waitForText(t('patients:sexes.female'));
    await saveScreenshot('appointment-confirmed');

    await pressControl(t('appointment:actions.cancel'));
    await pressControl(t('appointment:cancellation.submit'));
    await waitForText(t('errors:required'));
    await saveScreenshot('appointment-cancel');
    await pressControl(t('appointment:cancellation.keep'));

    await pressControl(t('appointment:actions.reschedule'));
    await pressControl(`${t('booking:time')}, `);
    await fillField(t('booking:time'), '14:30');
    await pressControl(t('common:actions.done'));
    await waitForText(t('booking:busyTimes.overlap'));
    await saveScreenshot('appointment-reschedule');
    await pressControl(t('common:actions.back'));
    await pressControl(t('common:actions.discard'));

    await page.context().setOffline(true);
    await pressControl(t('appointment:actions.cancel'));
    await pressControl(t('appointment:cancellation.reasons.patientRequest'), 'radio');
    await pressControl(t('appointment:cancellation.submit'));
    await waitForText(t('errors:offline'));
    await saveScreenshot('appointment-offline');
  },
};
