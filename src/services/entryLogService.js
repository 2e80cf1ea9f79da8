export function createEntryLogService() {
  return {};
}
