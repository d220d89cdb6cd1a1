import { openPatientSegment } from '../openPatientSegment';
import type { Tour } from '../Tour';

export const tour: Tour = {
  login: 'owner',
  async run(context) {
    const { page, t, pressControl, fillField, waitForText, saveScreenshot } = context;

    await waitForText(t('consultation:unsignedDrafts', { count: 1 }));
    await saveScreenshot('consultation-agenda-drafts');
    await openPatientSegment(context, 'Marta Puig', 'consultations');
    await waitForText('Phone call about heartburn');
    await saveScreenshot('consultation-list-draft');
    await pressControl(t('common:actions.back'));
    await openPatientSegment(context, 'Wei Zhang', 'consultations');
    await waitForText(t('consultation:list.emptyTitle'));
    await saveScreenshot('consultation-list-empty');
    await pressControl(t('common:actions.back'));

    await openPatientSegment(context, 'Lucía Fernández', 'consultations');
    await waitForText('Monthly follow-up');
    await saveScreenshot('consultation-list');
    await page.getByRole('button', { name: 'Monthly follow-up' }).nth(1).click();
    await waitForText(t('consultation:addendum.add'));
    await saveScreenshot('consultation-signed');

    await page.context().setOffline(true);
    await pressControl(t('consultation:addendum.add'));
    await fillField(t('consultation:addendum.label'), 'The waist was measured over clothing.');
    await pressControl(t('consultation:addendum.save'));
    await waitForText(t('errors:offline'));
    await saveScreenshot('consultation-addendum-offline');
  },
};
