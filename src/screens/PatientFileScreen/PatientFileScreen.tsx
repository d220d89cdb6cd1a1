// SKELETON
export function PatientFileScreen() {
  return null;
}
