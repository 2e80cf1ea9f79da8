export function createPlanService() {
  return {};
}
