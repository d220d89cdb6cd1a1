// SKELETON
export function PaymentScreen() {
  return null;
}
