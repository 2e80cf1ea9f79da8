export function createRepeatService() {
  return {};
}
