import type { Tour } from '../Tour';

export const tour: Tour = {
  login: 'owner',
  async run({ page, t, pressControl, fillField, waitForText, saveScreenshot }) {
    // Keeps the seeded unread count.
    await page.route('**/markConversationRead', (route) => route.abort());
    const selectPatient = () => page.getByRole('checkbox', { checked: false }).first().click();

    await pressControl(t('tabs.Chats'), 'tab');
    await pressControl('Batch cooking club');
    await pressControl(t('chat:group.details'));
    await saveScreenshot('chat-group-details');
    await pressControl(t('chat:group.addPatients'));
    await selectPatient();
    await pressControl(t('chat:group.addSelected', { count: 1 }));
    await saveScreenshot('chat-group-add-warning');
    await pressControl(t('actions.cancel'));
    await pressControl(t('actions.close'));
    await pressControl(t('actions.back'));
    await page.getByText(t('chat:group.staff')).waitFor({ state: 'detached' });
    await pressControl(t('actions.back'));

    await pressControl(t('chat:newConversation'));
    await page.getByRole('button', { name: 'Amara Okafor' }).waitFor();
    await saveScreenshot('chat-new');
    await pressControl(t('chat:group.new'));
    await pressControl(t('chat:group.create'));
    await waitForText(t('errors:group_empty'));
    await saveScreenshot('chat-new-group-invalid');
    await fillField(t('chat:group.title'), 'Spring half marathon');
    await pressControl(t('chat:group.addPatients'));
    await selectPatient();
    await selectPatient();
    await saveScreenshot('chat-new-group-picker');
    await pressControl(t('chat:group.addSelected', { count: 2 }));
    await saveScreenshot('chat-new-group');
  },
};
