// SKELETON
export function ReportScreen() {
  return null;
}
