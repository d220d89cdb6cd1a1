import type { Tour } from '../Tour';

export const tour: Tour = {
  login: 'owner',
  async run({ page, t, pressControl, waitForText, saveScreenshot }) {
    await pressControl(t('common:settings'));
    await pressControl(t('activity:title'));
    await waitForText(t('activity:actions.plan_updated', { actor: 'Irene Castro', patient: 'Lucía Fernández' }));
    await saveScreenshot('activity-full');

    await pressControl(t('activity:filter'));
    await page.getByRole('dialog').locator('input').fill('chloe bel');
    await pressControl('Chloé Bélanger');
    await waitForText(t('activity:emptyFilterTitle'));
    await saveScreenshot('activity-empty');

    await page.context().setOffline(true);
    await pressControl(t('activity:clearFilter'));
    await saveScreenshot('activity-offline');
  },
};
