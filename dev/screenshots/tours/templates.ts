import type { Tour } from '../Tour';

export const tour: Tour = {
  login: 'owner',
  async run({ page, t, pressControl, fillField, waitForText, saveScreenshot }) {
    // Variants may run at once as the same user, so each creates and deletes a template with its own name.
    const templateName = `${t('templates:builtIn.followUp.name')}: FODMAP`;

    await pressControl('Lucía Fernández');
    await pressControl(t('appointment:actions.startConsultation'));
    await pressControl(t('templates:use'));
    await pressControl(t('templates:manage'));
    await page.getByRole('button', { name: t('templates:create') }).waitFor();
    await saveScreenshot('templates-empty');

    await pressControl(t('templates:create'));
    await pressControl(t('common:actions.save'));
    await waitForText(t('errors:required'));
    await saveScreenshot('templates-form-error');
    await fillField(t('templates:name'), templateName);
    await fillField(t('consultation:fields.notes'), 'Symptoms: \nFoods reintroduced: \nTolerated portions: ');
    await pressControl(t('common:actions.save'));
    await page.getByRole('button', { name: templateName }).waitFor();
    await saveScreenshot('templates-list');

    await pressControl(templateName);
    await saveScreenshot('templates-form');
    await pressControl(t('common:actions.delete'));
    await pressControl(t('templates:deletion.confirm'));
    await page.getByRole('heading', { name: t('templates:title') }).waitFor();
  },
};
