export function RolloverNotice() {
  return null;
}
