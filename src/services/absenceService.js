export function createAbsenceService() {
  return {};
}
