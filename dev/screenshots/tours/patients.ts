import type { Tour } from '../Tour';

const MAX_SCROLL_COUNT = 200;

export const tour: Tour = {
  login: 'owner',
  async run({ page, admin, t, pressControl, fillField, searchPatients, waitForText, saveScreenshot }) {
    await pressControl(t('common:tabs.Patients'), 'tab');
    await waitForText('Álex Moreno');
    await saveScreenshot('patients-list');

    await page.getByRole('button', { name: 'Álex Moreno' }).hover();
    const lastRow = page.getByRole('button', { name: 'Zeynep Yılmaz', exact: true });
    for (let scrollCount = 0; scrollCount < MAX_SCROLL_COUNT && !(await lastRow.isVisible()); scrollCount += 1) {
      await page.mouse.wheel(0, 400);
    }
    await lastRow.hover();
    await saveScreenshot('patients-second-page');

    await searchPatients('al');
    await waitForText('Víctor Almeida');
    await saveScreenshot('patients-search');

    await searchPatients('xyz');
    await waitForText(t('patients:search.noMatch.title'));
    await saveScreenshot('patients-no-match');

    await pressControl(t('patients:add'));
    await pressControl(t('common:actions.save'));
    await waitForText(t('errors:birth_date_incomplete'));
    await saveScreenshot('patients-form-errors');

    // Seeded birth dates are relative to the seed date.
    const existingPatient = await admin.firestore.doc('patients/carmen-ibanez').get();
    const [year, month, day] = existingPatient.get('birthDate').split('-');
    await page.getByRole('textbox', { name: t('patients:form.firstName'), exact: true }).fill('Carmen');
    await fillField(t('patients:form.lastName'), 'Ibanez');
    await fillField(t('patients:form.dateParts.day'), day);
    await fillField(t('patients:form.dateParts.month'), month);
    await fillField(t('patients:form.dateParts.year'), year);
    await pressControl(t('patients:sexes.female'), 'radio');
    await saveScreenshot('patients-form');

    await pressControl(t('common:actions.save'));
    await waitForText(t('patients:duplicate.title'));
    await saveScreenshot('patients-duplicate');
    await pressControl(t('common:actions.close'));
    await pressControl(t('common:actions.back'));
    await pressControl(t('common:actions.discard'));

    await page.context().setOffline(true);
    await searchPatients('an');
    await waitForText(t('patients:search.cachedOnly'));
    await waitForText('Andrés Quispe');
    await saveScreenshot('patients-offline');
  },
};
