// SKELETON
export function PaymentsScreen() {
  return null;
}
