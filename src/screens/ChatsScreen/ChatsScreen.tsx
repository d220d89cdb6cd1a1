// SKELETON
export function ChatsScreen() {
  return null;
}
