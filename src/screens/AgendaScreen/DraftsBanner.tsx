// SKELETON
export function DraftsBanner() {
  return null;
}
