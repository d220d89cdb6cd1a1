// SKELETON
export function AppointmentScreen() {
  return null;
}
