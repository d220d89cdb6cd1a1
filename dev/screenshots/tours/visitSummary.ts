import type { Tour } from '../Tour';

export const tour: Tour = {
  login: 'owner',
  async run({ page, t, pressControl, waitForText, saveScreenshot }) {
    // A card's accessible name starts with its time, in 12-hour or 24-hour format.
    const openAppointment = (patientName: string) =>
      page.getByRole('button', { name: new RegExp(`^\\d.*, ${patientName}`) }).click();

    await openAppointment('Lucía Fernández');
    await waitForText(t('visitSummary:newTest', { name: 'Lipid panel' }));
    await page.getByText('GLIM').scrollIntoViewIfNeeded();
    await saveScreenshot('visitSummary-follow-up');
    await page.getByText(t('visitSummary:parts.plan')).scrollIntoViewIfNeeded();
    await saveScreenshot('visitSummary-follow-up-end');
    await pressControl(t('common:actions.back'));

    await openAppointment('Amara Okafor');
    await page.getByText(t('visitSummary:firstVisit.measurements')).scrollIntoViewIfNeeded();
    await saveScreenshot('visitSummary-first-visit');
    await pressControl(t('common:actions.back'));

    // A colleague's patient is not prefetched.
    await page.context().setOffline(true);
    await openAppointment('Giulia Romano');
    await page.getByText(t('common:notCached.title')).nth(3).scrollIntoViewIfNeeded();
    await saveScreenshot('visitSummary-offline');
  },
};
