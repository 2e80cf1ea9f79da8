export function FreeLessonsNotice() {
  return null;
}
