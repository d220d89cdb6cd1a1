import type { Tour } from '../Tour';

export const tour: Tour = {
  login: 'assistant',
  async run({ t, pressControl, fillField, waitForText, saveScreenshot }) {
    await pressControl(t('booking:title'));
    await pressControl(`${t('common:patient')}, `);
    await waitForText('Arjun Mehta');
    await saveScreenshot('patient-picker-list');

    await pressControl(t('patients:add'));
    await fillField(t('patients:form.lastName'), 'Serra');
    await saveScreenshot('patient-picker-form');
  },
};
