// SKELETON
export function ConsultationScreen() {
  return null;
}
