import type { Tour } from '../Tour';

export const tour: Tour = {
  login: 'owner',
  async run({ page, t, pressControl, searchPatients, waitForText, saveScreenshot }) {
    async function openPatientFile(name: string) {
      await searchPatients(name);
      await pressControl(name);
      await waitForText(t('history:sections.conditions'));
    }

    await pressControl(t('common:tabs.Patients'), 'tab');
    await openPatientFile('María de los Ángeles');
    await saveScreenshot('patient-file-long-name');
    await pressControl(t('patientFile:segments.plans'), 'tab');
    await waitForText(t('plans:empty.title'));
    await saveScreenshot('patient-file-no-plans');
    await pressControl(t('common:actions.back'));

    await openPatientFile('Lucía Fernández');
    await saveScreenshot('patient-file-history');
    await pressControl(t('common:actions.more'));
    await saveScreenshot('patient-file-menu');
    await pressControl(t('patientFile:assignment.action'));
    await saveScreenshot('patient-file-assignment');
    await pressControl(t('common:actions.close'));
    await pressControl(t('common:actions.more'));
    await pressControl(t('patientFile:details'));
    await saveScreenshot('patient-file-details');
    await pressControl(t('common:actions.close'));

    await page.context().setOffline(true);
    await saveScreenshot('patient-file-offline');
    await pressControl(t('history:edit.habits'));
    await pressControl(t('common:actions.save'));
    await waitForText(t('errors:offline'));
    await saveScreenshot('patient-file-history-editor-error');
  },
};
