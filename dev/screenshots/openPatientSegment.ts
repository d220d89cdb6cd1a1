import type { TourContext } from './Tour';

/** Opens `segment` of the file of the patient named `patientName`, starting from any tab. */
export async function openPatientSegment(context: TourContext, patientName: string, segment: string): Promise<void> {
  const { page, t, pressControl, fillField } = context;
  await pressControl(t('common:tabs.Patients'), 'tab');
  await fillField(t('patients:search.label'), patientName);
  await page.getByRole('button', { name: new RegExp(`^${patientName}`) }).click();
  await pressControl(t(`patientFile:segments.${segment}`), 'tab');
}
