import type { Tour, TourContext } from '../Tour';

const DENIAL = {
  status: 403,
  json: { error: { code: 403, status: 'PERMISSION_DENIED', message: 'Denied by the tour' } },
};

async function pickFile({ page, t, pressControl }: TourContext, name: string, buffer: Buffer): Promise<void> {
  await pressControl(t('chat:attach'));
  const fileChooser = page.waitForEvent('filechooser');
  await pressControl(t('files:sources.files'));
  await (await fileChooser).setFiles({ name, buffer, mimeType: 'application/octet-stream' });
}

export const tour: Tour = {
  login: 'owner',
  async run(context) {
    const { page, t, pressControl, fillField, waitForText, saveScreenshot } = context;
    // No write reaches the server, so the seeded messages and unread counts are unchanged.
    await page.route('**/markConversationRead', (route) => route.abort());
    await page.route('**/documents:commit*', (route) => route.fulfill(DENIAL));

    async function sendMessage(text: string) {
      await fillField(t('chat:kinds.text'), text);
      await page.getByRole('button', { name: t('chat:send'), exact: true }).click();
    }

    await pressControl(t('tabs.Chats'), 'tab');
    await waitForText('Batch cooking club');
    await saveScreenshot('chat-list');
    await pressControl('Batch cooking club');
    await waitForText('Three out of three');
    await fillField(t('chat:kinds.text'), 'Up to four days in a closed container. They also freeze well.');
    await saveScreenshot('chat-group');
    await pressControl(t('actions.back'));

    await pressControl('Tom Whitaker');
    await waitForText('Turns out I prefer it');
    await sendMessage('Here is the updated plan.');
    await waitForText(t('actions.retry'));
    await saveScreenshot('chat-refused');

    await page.context().setOffline(true);
    const sendFileButton = page.getByRole('dialog').getByRole('button', { name: t('chat:send') });
    await pickFile(context, 'Screenshot.png', await page.screenshot());
    await sendFileButton.waitFor();
    await saveScreenshot('chat-attachment-preview');
    await sendFileButton.click();
    await pickFile(context, 'Breakfast ideas.pdf', Buffer.from('%PDF-1.7\n'));
    await sendFileButton.click();
    await sendMessage('Tell me how you get on.');
    await saveScreenshot('chat-offline');
    await fillField(t('chat:kinds.text'), 'Oats and kefir. '.repeat(400));
    await saveScreenshot('chat-too-long');
    await pressControl(t('actions.back'));
    await saveScreenshot('chat-list-offline');
  },
};
