// SKELETON
export function NoPracticeScreen() {
  return null;
}
