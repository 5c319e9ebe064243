export function GlossaryTermScreen() {
  return null;
}
