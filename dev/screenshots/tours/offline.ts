import type { Tour } from '../Tour';

const DENIAL = {
  status: 403,
  json: { error: { status: 'PERMISSION_DENIED', message: 'Denied by the tour', details: { reason: 'not_allowed' } } },
};

export const tour: Tour = {
  login: 'owner',
  async run({ page, t, pressControl, fillField, waitForText, saveScreenshot }) {
    // No save reaches the server, so the seeded data does not change.
    await page.route('**/saveDraft', (route) => route.fulfill(DENIAL));

    await pressControl('Lucía Fernández');
    await pressControl(t('appointment:actions.startConsultation'));
    await fillField(t('consultation:fields.notes'), 'Sleeping better. Walks 30 minutes on most days.');
    await pressControl(t('common:actions.back'));
    await waitForText(t('offline:banner.refusedDetail', { count: 1 }));
    await saveScreenshot('offline-refused-banner');
    await pressControl(t('offline:banner.refused'));
    await waitForText(t('offline:copyText'));
    await saveScreenshot('offline-refused');

    await page.context().setOffline(true);
    await pressControl(t('common:actions.discard'));
    await waitForText(t('offline:discard.title'));
    await saveScreenshot('offline-discard');
    await page
      .getByRole('dialog')
      .getByRole('button', { name: t('common:actions.discard') })
      .click();
    await waitForText(t('offline:empty.title'));
    await saveScreenshot('offline-empty');

    await pressControl(t('common:actions.back'));
    await pressControl(t('appointment:actions.startConsultation'));
    await fillField(t('consultation:fields.notes'), 'Has swapped evening biscuits for fruit.');
    await pressControl(t('consultation:recording.start'));
    await pressControl(t('consultation:consent.confirm'));
    await waitForText('/ 10:00');
    await page.evaluate('fakeDevice.recorder.advanceBy(30)');
    await pressControl(t('consultation:recording.stop'));
    await pressControl(t('offline:banner.offlineDetail'));
    await waitForText(t('offline:title'));
    await saveScreenshot('offline-waiting');
  },
};
