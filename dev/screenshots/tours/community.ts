import { LIMITS } from '@sorrel/domain';
import type { Tour } from '../Tour';

export const tour: Tour = {
  login: 'owner',
  async run({ page, t, pressControl, fillField, waitForText, saveScreenshot }) {
    await pressControl(t('common:tabs.Community'), 'tab');
    await waitForText('Meal timing for rotating night shifts');
    await saveScreenshot('community-full');

    await pressControl(t('community:newThread'));
    await fillField(t('community:composer.title'), 'Referral for sports nutrition');
    await fillField(t('community:composer.body'), 'Who works with endurance athletes? Call me on 612 345 678.');
    await saveScreenshot('community-composer');
    await pressControl(t('community:composer.post'));
    await waitForText(t('community:contactWarning.phone'));
    await saveScreenshot('community-contact-warning');
    await pressControl(t('common:unsavedChanges.keepEditing'));
    await fillField(t('community:composer.body'), ''.padEnd(LIMITS.postLength + 20, 'Who works with athletes? '));
    await saveScreenshot('community-too-long');
    await pressControl(t('common:actions.back'));

    await pressControl('Portable bioimpedance scale');
    await waitForText(t('community:noRepliesMessage'));
    await saveScreenshot('community-thread-empty');
    await pressControl(t('common:actions.back'));

    await pressControl('What has reduced your no-shows?');
    await waitForText('Selling four visits as a pack');
    await saveScreenshot('community-thread');

    await page.context().setOffline(true);
    await fillField(t('community:composer.reply'), 'The check-in message is working well.');
    await page.getByRole('button', { name: t('community:composer.send'), exact: true }).click();
    await waitForText(t('errors:offline'));
    await saveScreenshot('community-offline');
  },
};
