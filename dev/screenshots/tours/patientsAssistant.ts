import type { Tour } from '../Tour';

export const tour: Tour = {
  login: 'assistant',
  async run({ t, pressControl, fillField, waitForText, saveScreenshot }) {
    await pressControl(t('common:tabs.Chats'), 'tab');
    await pressControl('Amara Okafor');
    await pressControl(t('chat:openFile'));
    await waitForText(t('patientFile:call'));
    await saveScreenshot('patient-file-assistant');
    await pressControl(t('common:actions.back'));
    await pressControl(t('common:actions.back'));

    await pressControl(t('common:tabs.Agenda'), 'tab');
    await pressControl(t('booking:title'));
    await pressControl(`${t('common:patient')}, `);
    await waitForText('Arjun Mehta');
    await saveScreenshot('patient-picker-list');

    await pressControl(t('patients:add'));
    await fillField(t('patients:form.lastName'), 'Serra');
    await saveScreenshot('patient-picker-form');
  },
};
