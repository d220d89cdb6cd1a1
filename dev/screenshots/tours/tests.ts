import { openPatientSegment } from '../openPatientSegment';
import type { Tour, TourContext } from '../Tour';

const DENIED_RESPONSE = {
  status: 403,
  headers: { 'Access-Control-Allow-Origin': '*' },
  json: { error: { status: 'PERMISSION_DENIED' } },
};

async function chooseFile({ page, t, pressControl }: TourContext, buffer: Buffer): Promise<void> {
  const [fileChooser] = await Promise.all([page.waitForEvent('filechooser'), pressControl(t('files:sources.files'))]);
  await fileChooser.setFiles({ name: 'results.png', mimeType: 'image/png', buffer });
}

export const tour: Tour = {
  login: 'owner',
  async run(context) {
    const { page, t, pressControl, fillField, waitForText, saveScreenshot } = context;

    await openPatientSegment(context, 'Amara Okafor', 'tests');
    await waitForText(t('tests:empty.title'));
    await saveScreenshot('tests-empty');
    await pressControl(t('common:actions.back'));

    await openPatientSegment(context, 'Lucía Fernández', 'tests');
    await pressControl('Lipid panel');
    await waitForText('Triglycerides');
    await saveScreenshot('tests-detail');
    const imageBytes = await page.screenshot();
    await pressControl(t('common:actions.back'));

    // The new test is never stored, so the seeded data is unchanged.
    await page.context().setOffline(true);
    await pressControl(t('tests:add'));
    await pressControl(t('common:actions.save'));
    await waitForText(t('errors:test_empty'));
    await saveScreenshot('tests-form-errors');

    await fillField(t('tests:form.name'), 'Iron studies');
    await pressControl(t('tests:form.addValue'));
    const ferritin = { name: 'Ferritin', value: '11', unit: 'ng/mL', referenceRange: '15–150' };
    for (const [field, text] of Object.entries(ferritin)) {
      await fillField(t('tests:form.fieldOfValue', { field: t(`tests:form.valueFields.${field}`), number: 1 }), text);
    }
    await pressControl(t('tests:form.attachFile'));
    await chooseFile(context, Buffer.from('Plain text'));
    await waitForText(t('errors:file_type_unsupported'));
    await saveScreenshot('tests-file-refused');

    await chooseFile(context, imageBytes);
    await waitForText(t('tests:openFile.image'));
    await saveScreenshot('tests-form');

    await pressControl(t('tests:openFile.image'));
    await pressControl(t('files:zoomIn'));
    await saveScreenshot('tests-viewer-zoomed');
    await pressControl(t('common:actions.back'));

    await pressControl(t('common:actions.save'));
    await waitForText(t('tests:queue.queued'));
    await saveScreenshot('tests-list-offline');

    await page.route('**/startMediaUpload', (route) => route.fulfill(DENIED_RESPONSE));
    await page.context().setOffline(false);
    await waitForText(t('tests:queue.refused'));
    await saveScreenshot('tests-list-refused');
  },
};
