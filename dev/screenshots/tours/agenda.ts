import type { Locator } from 'playwright-core';
import type { Tour } from '../Tour';

const SWIPE_DISTANCE = 120;

async function swipeLeft(locator: Locator): Promise<void> {
  await locator.hover();
  const bounds = await locator.boundingBox();
  if (!bounds) throw new Error('The element to swipe has no bounding box');
  const { mouse } = locator.page();
  await mouse.down();
  await mouse.move(bounds.x + bounds.width / 2 - SWIPE_DISTANCE, bounds.y + bounds.height / 2, { steps: 8 });
  await mouse.up();
}

export const tour: Tour = {
  login: 'owner',
  async run({ page, t, pressControl, waitForText, saveScreenshot }) {
    await waitForText('Lucía Fernández');
    await saveScreenshot('agenda-day');
    await swipeLeft(page.getByRole('button', { name: /^10:00.*Lucía Fernández/ }));
    await saveScreenshot('agenda-swipe');
    await pressControl(t('appointment:actions.cancel'));
    await pressControl(t('appointment:cancellation.keep'));

    await pressControl(t('agenda:periods.week'), 'radio');
    await saveScreenshot('agenda-week');
    await pressControl(t('agenda:pending'));
    await waitForText('Amara Okafor');
    await saveScreenshot('agenda-pending');

    await pressControl(t('agenda:periods.day'), 'radio');
    await pressControl(t('agenda:chooseDate'));
    await saveScreenshot('agenda-month');
    await pressControl(t('agenda:nextMonth'));
    await pressControl(t('agenda:nextMonth'));
    await pressControl('15');
    await waitForText(t('agenda:empty.day'));
    await saveScreenshot('agenda-empty');

    await page.context().setOffline(true);
    await swipeLeft(page.getByRole('button', { name: t('agenda:appointmentCount', { count: 0 }) }).last());
    await waitForText(t('common:notCached.title'));
    await saveScreenshot('agenda-not-cached');
    await pressControl(t('agenda:backToToday'));
    await page.getByText(t('appointment:actions.confirm'), { exact: true }).first().click();
    await waitForText(t('errors:offline'));
    await saveScreenshot('agenda-offline');
  },
};
