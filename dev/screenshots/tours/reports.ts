import type { Tour } from '../Tour';

export const tour: Tour = {
  login: 'owner',
  async run({ page, t, pressControl, fillField, waitForText, saveScreenshot }) {
    await pressControl(t('common:tabs.Patients'), 'tab');
    await fillField(t('patients:search.label'), 'Tom');
    await pressControl('Tom Whitaker');
    await pressControl(t('patientFile:segments.progress'), 'tab');
    await waitForText(t('measurements:progress.report'));

    await page.context().setOffline(true);
    await pressControl(t('measurements:progress.report'));
    await waitForText(t('reports:offline.title'));
    await saveScreenshot('reports-offline');

    await page.context().setOffline(false);
    await waitForText(t('reports:sendInChat'));
    await saveScreenshot('reports-preview');
  },
};
