// SKELETON
export function NotificationRouter() {
  return null;
}
