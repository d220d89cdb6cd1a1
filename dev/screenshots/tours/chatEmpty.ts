import { Timestamp } from 'firebase-admin/firestore';
import { SECOND_PRACTICE, USER_IDS } from '../../seed/seedPractices';
import type { Tour } from '../Tour';

const GROUP_TITLE = 'Marathon and half marathon runners preparing for next spring';

/** Uses the second practice, which has no seeded conversation. */
export const tour: Tour = {
  async run({ page, admin, t, pressControl, waitForText, saveScreenshot }) {
    await page.goto(`${page.url()}&login=owner`);
    await pressControl(SECOND_PRACTICE.name);
    await pressControl(t('tabs.Chats'), 'tab');
    await waitForText(t('chat:noConversations.title'));
    await saveScreenshot('chat-list-empty');

    const patients = await admin.firestore.collection('patients').where('practiceId', '==', SECOND_PRACTICE.id).get();
    const group = admin.firestore.doc('conversations/tour-empty-group');
    await group.set({
      practiceId: SECOND_PRACTICE.id,
      kind: 'group',
      title: GROUP_TITLE,
      memberIds: patients.docs.map(({ id }) => id),
      staffIds: [USER_IDS.owner],
      lastActivityAt: Timestamp.now(),
    });
    try {
      await pressControl(GROUP_TITLE);
      await waitForText(t('chat:noMessages.message'));
      await saveScreenshot('chat-conversation-empty');
    } finally {
      await group.delete();
    }
    await waitForText(t('notAllowed.title'));
    await saveScreenshot('chat-not-allowed');
  },
};
