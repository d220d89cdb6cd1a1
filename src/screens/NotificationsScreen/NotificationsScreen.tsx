// SKELETON
export function NotificationsScreen() {
  return null;
}
