// SKELETON
export function ConnectionBanner() {
  return null;
}
