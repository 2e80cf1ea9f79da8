export function createLockService() {
  return {};
}
