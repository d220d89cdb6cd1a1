import type { Tour } from '../Tour';

export const tour: Tour = {
  login: 'owner',
  async run({ page, t, pressControl, fillField, waitForText, saveScreenshot }) {
    await pressControl(t('common:tabs.Patients'), 'tab');
    await fillField(t('patients:search.label'), 'Lucía');
    await pressControl('Lucía Fernández');
    await pressControl(t('patientFile:segments.plans'), 'tab');
    await waitForText('Mediterranean plan');
    await saveScreenshot('plans-list');

    await pressControl('Mediterranean plan');
    await waitForText(t('plans:fields.content'));
    await saveScreenshot('plans-detail');

    await pressControl(t('common:actions.more'));
    await pressControl(t('plans:duplicate'));
    await waitForText(t('plans:energy.resting'));
    await saveScreenshot('plans-editor');

    await pressControl(t('plans:energy.activityLevel'));
    await pressControl(t('plans:energy.levels.light'), 'radio');
    await pressControl(t('plans:energy.insert'));
    await page.getByRole('textbox', { name: t('plans:fields.goals') }).scrollIntoViewIfNeeded();
    await saveScreenshot('plans-energy');

    await page.context().setOffline(true);
    await pressControl(t('common:actions.save'));
    await waitForText(t('errors:offline'));
    await saveScreenshot('plans-editor-offline');
  },
};
