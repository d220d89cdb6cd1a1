import { openPatientSegment } from '../openPatientSegment';
import type { Tour, TourContext } from '../Tour';

/** Uses a temporary plan, so that the seeded ones stay unchanged. */
async function captureConflict(context: TourContext) {
  const { admin, t, pressControl, fillField, waitForText, saveScreenshot } = context;
  const reference = admin.firestore.collection('plans').doc();
  const title = t('plans:title');
  await reference.set({ patientId: 'linh-nguyen', title, startDate: '2026-01-05', state: 'active' });
  try {
    await openPatientSegment(context, 'Linh Nguyễn', 'plans');
    await pressControl(title);
    await pressControl(t('common:actions.edit'));
    await fillField(t('plans:fields.goals'), 'Two portions of vegetables a day.');
    await reference.update({ goals: 'Legumes three times a week.' });
    await pressControl(t('common:actions.save'));
    await waitForText(t('common:conflict.title'));
    await saveScreenshot('plans-conflict');
    await pressControl(t('common:conflict.keepTheirs'));
    await context.page.getByRole('button', { name: t('plans:pdf') }).waitFor();
    await pressControl(t('common:actions.back'));
    await pressControl(t('common:actions.back'));
  } finally {
    await reference.delete();
  }
}

export const tour: Tour = {
  login: 'owner',
  async run(context) {
    const { page, t, pressControl, waitForText, saveScreenshot } = context;
    await captureConflict(context);

    await openPatientSegment(context, 'Lucía Fernández', 'plans');
    await waitForText('Mediterranean plan');
    await saveScreenshot('plans-list');

    await pressControl('Mediterranean plan');
    await waitForText(t('plans:fields.content'));
    await saveScreenshot('plans-detail');

    await pressControl(t('common:actions.more'));
    await pressControl(t('plans:duplicate'));
    await waitForText(t('plans:energy.resting'));
    await saveScreenshot('plans-editor');

    await pressControl(t('plans:energy.activityLevel'));
    await pressControl(t('plans:energy.levels.light'), 'radio');
    await pressControl(t('plans:energy.insert'));
    await page.getByRole('textbox', { name: t('plans:fields.goals') }).scrollIntoViewIfNeeded();
    await saveScreenshot('plans-energy');

    await page.context().setOffline(true);
    await pressControl(t('common:actions.save'));
    await waitForText(t('errors:offline'));
    await saveScreenshot('plans-editor-offline');
  },
};
