// SKELETON
export function CommunityScreen() {
  return null;
}
