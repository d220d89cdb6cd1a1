// SKELETON
export function NotificationBell() {
  return null;
}
