export function MySeminarsScreen() {
  return null;
}
