// SKELETON
export function usePatientFilePrefetch(_isAgendaPainted: boolean) {
  return;
}
