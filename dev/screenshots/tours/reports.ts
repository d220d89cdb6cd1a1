import type { Frame } from 'playwright-core';
import { openPatientSegment } from '../openPatientSegment';
import type { Tour } from '../Tour';

/** Chromium's PDF viewer is an extension that draws the pages in a child frame. */
function isPdfContentFrame(frame: Frame): boolean {
  return frame.url().startsWith('blob:') && Boolean(frame.parentFrame()?.url().startsWith('chrome-extension:'));
}

export const tour: Tour = {
  login: 'owner',
  async run(context) {
    const { page, t, pressControl, waitForText, saveScreenshot } = context;

    await openPatientSegment(context, 'Tom Whitaker', 'progress');
    await waitForText(t('measurements:progress.report'));

    await page.context().setOffline(true);
    await pressControl(t('measurements:progress.report'));
    await waitForText(t('reports:offline.title'));
    await saveScreenshot('reports-offline');

    await Promise.all([page.waitForEvent('framenavigated', isPdfContentFrame), page.context().setOffline(false)]);
    await waitForText(t('reports:sendInChat'));
    await saveScreenshot('reports-preview');
  },
};
