import type { Role } from '@sorrel/domain';
import type { Tour } from './Tour';

/**
 * Returns a tour of the agenda, an appointment, a patient file, a conversation and Settings as `role` sees them.
 * `patientName` has an appointment today, and `lastMessageText` is part of a conversation's last message.
 */
export function createRoleTour(role: Role, patientName: string, lastMessageText: string): Tour {
  return {
    login: role,
    async run({ page, t, pressControl, waitForText, saveScreenshot }) {
      // Keeps the seeded unread count.
      await page.route('**/markConversationRead', (route) => route.abort());
      await waitForText(patientName);
      await saveScreenshot(`${role}-agenda`);

      await pressControl(patientName);
      await waitForText(t('appointment:actions.openFile'));
      await saveScreenshot(`${role}-appointment`);

      await pressControl(t('appointment:actions.openFile'));
      await waitForText(t('patientFile:segments.visits'));
      await saveScreenshot(`${role}-file`);
      await pressControl(t('common:actions.back'));
      await page.getByRole('tab', { name: t('patientFile:segments.visits') }).waitFor({ state: 'detached' });
      await pressControl(t('common:actions.back'));

      await pressControl(t('common:tabs.Chats'), 'tab');
      await page.getByText(lastMessageText).click();
      await page.getByRole('textbox', { name: t('chat:kinds.text') }).waitFor();
      await waitForText(lastMessageText);
      await saveScreenshot(`${role}-chat`);
      await pressControl(t('common:actions.back'));

      await pressControl(t('common:settings'));
      await waitForText(t('settings:notifications.kinds.booking'));
      await saveScreenshot(`${role}-settings`);
    },
  };
}
