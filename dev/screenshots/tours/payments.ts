import { openPatientSegment } from '../openPatientSegment';
import type { Tour } from '../Tour';

export const tour: Tour = {
  login: 'owner',
  async run(context) {
    const { page, t, pressControl, fillField, waitForText, saveScreenshot } = context;
    const pendingPayment = page.getByRole('button', {
      name: new RegExp(`^Tom Whitaker, .*${t('payments:states.pending')}`),
    });

    async function pickDate(label: string, date: string) {
      await pressControl(`${label}, `);
      await fillField(label, date);
      await pressControl(t('common:actions.done'));
    }

    await pressControl(t('common:tabs.Payments'), 'tab');
    await waitForText(t('payments:totals.received'));
    await pendingPayment.waitFor();
    await saveScreenshot('payments-full');

    await pressControl(t('payments:states.pending'), 'radio');
    await pendingPayment.click();
    await waitForText(t('payments:openAppointment'));
    await saveScreenshot('payments-detail');
    await pressControl(t('payments:openAppointment'));
    await waitForText(t('payments:appointmentPayment', { amount: '' }));
    await saveScreenshot('payments-appointment');
    await pressControl(t('common:actions.back'));
    await waitForText(t('payments:readOnly'));
    await pressControl(t('common:actions.back'));

    await pressControl(t('payments:allStates'), 'radio');
    await pressControl(t('payments:periods.custom'), 'radio');
    await pickDate(t('payments:lastDate'), '2020-01-31');
    await waitForText(t('payments:endBeforeStart'));
    await saveScreenshot('payments-period-error');
    await pickDate(t('payments:firstDate'), '2020-01-01');
    await pressControl(t('payments:apply'));
    await waitForText(t('payments:empty.title'));
    await saveScreenshot('payments-empty');

    await page.context().setOffline(true);
    await pressControl(t('payments:periods.this_month'), 'radio');
    await saveScreenshot('payments-offline');
    await page.context().setOffline(false);

    await openPatientSegment(context, 'Lucía Fernández', 'payments');
    await waitForText(t('payments:states.approved'));
    await saveScreenshot('payments-file');
  },
};
