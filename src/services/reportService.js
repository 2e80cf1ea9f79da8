export function createReportService() {
  return {};
}
