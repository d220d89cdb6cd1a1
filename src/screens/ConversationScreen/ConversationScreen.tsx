// SKELETON
export function ConversationScreen() {
  return null;
}
