// SKELETON
export function useProfileLanguage() {
  return;
}
