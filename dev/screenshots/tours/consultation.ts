import type { Tour } from '../Tour';

// The draft is written offline and ends with the browser profile, so the seeded data does not change.
export const tour: Tour = {
  login: 'owner',
  async run({ page, t, pressControl, fillField, waitForText, saveScreenshot }) {
    const notesLabel = t('consultation:fields.notes');

    await pressControl('Lucía Fernández');
    await pressControl(t('appointment:actions.startConsultation'));
    await waitForText(t('consultation:status.idle'));
    await saveScreenshot('consultation-empty');
    await pressControl(t('templates:use'));
    await waitForText(t('templates:fromLastConsultation'));
    await saveScreenshot('consultation-templates');
    await pressControl(t('common:actions.close'));

    await page.context().setOffline(true);
    await fillField(t('consultation:fields.reason'), 'Monthly follow-up');
    await fillField(t('measurements:fields.weightKg'), '71.6');
    await fillField(t('measurements:fields.heightCm'), '165');
    await fillField(notesLabel, 'Sleeping better. Walks 30 minutes on most days and');
    await pressControl(t('consultation:dictation.start', { field: notesLabel }));
    await waitForText(t('consultation:dictation.listening'));
    await page.evaluate('fakeDevice.dictation.speakPartial("has swapped evening biscuits for fruit")');
    await saveScreenshot('consultation-dictating-offline');

    await pressControl(t('consultation:recording.start'));
    await saveScreenshot('consultation-consent');
    await pressControl(t('consultation:consent.confirm'));
    await waitForText('/ 10:00');
    await page.evaluate('fakeDevice.recorder.advanceBy(30)');
    await saveScreenshot('consultation-recording');
    await pressControl(t('consultation:recording.stop'));
    await page.getByRole('button', { name: t('consultation:clip.play', { clip: '' }) }).scrollIntoViewIfNeeded();
    await page.getByText(t('consultation:recording.requested')).waitFor({ state: 'detached' });
    await saveScreenshot('consultation-clip');

    await page.evaluate('fakeDevice.permissions.setAnswer("dictation", "denied")');
    await pressControl(t('consultation:dictation.start', { field: notesLabel }));
    await waitForText(t('common:actions.openSettings'));
    await saveScreenshot('consultation-microphone-denied');
  },
};
