import { openPatientSegment } from '../openPatientSegment';
import type { Tour } from '../Tour';

export const tour: Tour = {
  login: 'owner',
  async run(context) {
    const { page, t, pressControl, fillField, waitForText, saveScreenshot } = context;
    const weightLabel = t('measurements:fields.weightKg');
    const heightLabel = t('measurements:fields.heightCm');

    await openPatientSegment(context, 'Wei Zhang', 'measurements');
    await waitForText(t('measurements:empty.title'));
    await saveScreenshot('measurements-empty');
    await pressControl(t('measurements:add'));
    await fillField(weightLabel, '500');
    await fillField(heightLabel, '1.68');
    await pressControl(t('common:actions.save'));
    await waitForText(t('errors:weight_invalid'));
    await saveScreenshot('measurements-form-errors');
    await pressControl(t('common:actions.back'));
    await pressControl(t('common:actions.discard'));
    await page.getByRole('textbox', { name: weightLabel }).waitFor({ state: 'detached' });
    await pressControl(t('common:actions.back'));

    await openPatientSegment(context, 'Lucía Fernández', 'measurements');
    await waitForText(t('indicators:title'));
    await saveScreenshot('measurements-indicators');
    const entryCards = page.getByRole('button', { name: weightLabel });
    await entryCards.nth(1).scrollIntoViewIfNeeded();
    await saveScreenshot('measurements-list');

    await entryCards.first().click();
    await fillField(weightLabel, '87');
    await saveScreenshot('measurements-form');
    await pressControl(t('common:actions.save'));
    await waitForText(t('measurements:weightConfirmation.title'));
    await saveScreenshot('measurements-weight-confirmation');
    await pressControl(t('measurements:weightConfirmation.cancel'));

    await page.context().setOffline(true);
    await fillField(weightLabel, '72');
    await pressControl(t('common:actions.save'));
    await waitForText(t('errors:offline'));
    await saveScreenshot('measurements-offline');
  },
};
