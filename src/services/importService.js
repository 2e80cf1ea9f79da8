export function createImportService() {
  return {};
}
