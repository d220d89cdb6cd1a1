import type { Tour } from '../Tour';

export const tour: Tour = {
  login: 'owner',
  async run({ page, t, pressControl, waitForText, saveScreenshot }) {
    await pressControl('10:00, Lucía Fernández');
    await waitForText(t('visitSummary:newTest', { name: 'Lipid panel' }));
    await page.getByText('GLIM').scrollIntoViewIfNeeded();
    await saveScreenshot('visitSummary-follow-up');
    await page.getByText(t('visitSummary:parts.plan')).scrollIntoViewIfNeeded();
    await saveScreenshot('visitSummary-follow-up-end');
    await pressControl(t('common:actions.back'));

    await pressControl('11:30, Amara Okafor');
    await page.getByText(t('visitSummary:firstVisit.measurements')).scrollIntoViewIfNeeded();
    await saveScreenshot('visitSummary-first-visit');
    await pressControl(t('common:actions.back'));

    // A colleague's patient is not prefetched.
    await page.context().setOffline(true);
    await pressControl('16:30, Giulia Romano');
    await page.getByText(t('common:notCached.title')).nth(3).scrollIntoViewIfNeeded();
    await saveScreenshot('visitSummary-offline');
  },
};
