import { openPatientSegment } from '../openPatientSegment';
import type { Tour } from '../Tour';

export const tour: Tour = {
  login: 'owner',
  async run(context) {
    const { page, t, pressControl, fillField, searchPatients, waitForText, saveScreenshot } = context;

    async function pickDateTime(label: string, value: string) {
      await pressControl(`${label}, `);
      await fillField(label, value);
      await pressControl(t('common:actions.done'));
    }

    await pressControl(t('agenda:newAppointment'));
    await page.getByRole('radio', { name: 'Priya Nair' }).last().waitFor();
    await pressControl(t('booking:submit'));
    await waitForText(t('booking:patientRequired'));
    await saveScreenshot('booking-empty');
    await pressControl(t('common:actions.back'));

    // This patient has a past and an upcoming visit at any time of day.
    await openPatientSegment(context, 'Chloé Bélanger', 'visits');
    await waitForText(t('appointment:visits.upcoming'));
    await saveScreenshot('booking-visits');

    await pressControl(t('patientFile:book'));
    await pickDateTime(t('booking:time'), '14:30');
    await waitForText(t('booking:busyTimes.overlap'));
    await saveScreenshot('booking-overlap');

    await pickDateTime(t('booking:date'), '2040-03-25');
    await waitForText(t('booking:busyTimes.empty'));
    await pickDateTime(t('booking:time'), '02:30');
    await waitForText(t('errors:time_nonexistent'));
    await saveScreenshot('booking-skipped-hour');

    await pickDateTime(t('booking:time'), '10:00');
    await page.context().setOffline(true);
    await pressControl(t('booking:submit'));
    await waitForText(t('errors:offline'));
    await saveScreenshot('booking-offline');

    await page.context().setOffline(false);
    await pressControl(`${t('common:patient')}, `);
    await searchPatients('Víctor');
    await pressControl('Víctor Almeida');
    await waitForText(t('booking:patientArchived'));
    await saveScreenshot('booking-archived');
  },
};
