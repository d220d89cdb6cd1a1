import { MINUTE_MS } from '@sorrel/domain';
import { Timestamp } from 'firebase-admin/firestore';
import { MAIN_PRACTICE, SECOND_PRACTICE, USER_IDS } from '../../seed/seedPractices';
import type { Tour, TourContext } from '../Tour';

/** Adds events to the top of the owner's inbox, so that the tour marks no seeded event read. */
async function createEvents({ admin: { firestore } }: TourContext) {
  const appointments = await firestore.collection('appointments').where('practiceId', '==', SECOND_PRACTICE.id).get();
  const formEvent = { practiceId: MAIN_PRACTICE.id, kind: 'form_completed', targetType: 'formResponse' };
  const events = [
    { ...formEvent, targetId: 'recall-tom-whitaker' },
    { practiceId: SECOND_PRACTICE.id, kind: 'booking', targetType: 'appointment', targetId: appointments.docs[0]?.id },
    { ...formEvent, targetId: 'intake-amara-okafor', read: true },
    { ...formEvent, targetId: 'deleted-response', read: true },
  ];
  return Promise.all(
    events.map((event, index) =>
      firestore.collection('notificationEvents').add({
        userId: USER_IDS.owner,
        createdAt: Timestamp.fromMillis(Date.now() - index * MINUTE_MS),
        read: false,
        ...event,
      }),
    ),
  );
}

async function captureInbox({ page, t, pressControl, waitForText, saveScreenshot }: TourContext) {
  async function captureResponse(rowText: string, expectedText: string, screenshotName: string) {
    await pressControl(rowText);
    await waitForText(expectedText);
    await saveScreenshot(screenshotName);
    await pressControl(t('common:actions.back'));
  }

  await pressControl(t('notifications:title'));
  await waitForText('24-hour food recall');
  await saveScreenshot('notifications-prompt');

  await page.evaluate("fakeDevice.permissions.setAnswer('notifications', 'denied')");
  await pressControl(t('notifications:permission.request'));
  await saveScreenshot('notifications-denied');

  await page.evaluate("fakeDevice.permissions.setStatus('notifications', 'granted')");
  await pressControl(t('common:actions.back'));
  await pressControl(t('notifications:title'));
  await waitForText(t('notifications:targetUnavailable'));
  await saveScreenshot('notifications-full');

  await captureResponse('24-hour food recall', 'Water (litres)', 'form-nested');
  await captureResponse('First visit questionnaire', 'Main goal', 'form-full');
  await captureResponse(t('notifications:targetUnavailable'), t('common:notAllowed.message'), 'form-removed');

  await pressControl('24-hour food recall');
  await pressControl(t('forms:openFile'));
  await pressControl(t('patientFile:segments.forms'), 'tab');
  await page.getByRole('button', { name: /^24-hour food recall/ }).waitFor();
  await saveScreenshot('form-list');

  await page.context().setOffline(true);
  await pressControl(t('common:actions.back'));
  await saveScreenshot('form-offline');
  await pressControl(t('common:actions.back'));
  await pressControl(t('notifications:markAllRead'));
  await waitForText(t('errors:offline'));
  await saveScreenshot('notifications-offline');
}

export const tour: Tour = {
  login: 'owner',
  async run(context) {
    const events = await createEvents(context);
    await captureInbox(context).finally(() => Promise.all(events.map((event) => event.delete())));
  },
};
