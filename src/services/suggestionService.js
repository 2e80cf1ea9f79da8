export function createSuggestionService() {
  return {};
}
