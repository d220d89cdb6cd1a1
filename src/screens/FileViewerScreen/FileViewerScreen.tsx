// SKELETON
export function FileViewerScreen() {
  return null;
}
