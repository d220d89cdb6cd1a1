import type { TourContext } from './Tour';

/** Opens `segment` of the file of the patient named `patientName`, starting from any tab. */
export async function openPatientSegment(context: TourContext, patientName: string, segment: string): Promise<void> {
  const { page, t, pressControl, searchPatients } = context;
  await pressControl(t('common:tabs.Patients'), 'tab');
  await searchPatients(patientName);
  await page.getByRole('button', { name: new RegExp(`^${patientName}`) }).click();
  // Until the file is open, "Payments" matches the tab bar.
  await page.getByRole('heading', { name: patientName }).waitFor();
  await pressControl(t(`patientFile:segments.${segment}`), 'tab');
}
