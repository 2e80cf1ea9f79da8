export function createRestoreService() {
  return {};
}
