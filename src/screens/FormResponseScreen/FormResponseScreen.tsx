// SKELETON
export function FormResponseScreen() {
  return null;
}
