// SKELETON
export function PatientsScreen() {
  return null;
}
