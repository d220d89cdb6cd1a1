// SKELETON
export function BookingScreen() {
  return null;
}
