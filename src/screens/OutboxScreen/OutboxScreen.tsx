// SKELETON
export function OutboxScreen() {
  return null;
}
